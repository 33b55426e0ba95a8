import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import { useTheme } from 'styled-components/native'

import type { BankDetails } from '@autoinvest/contract/payments'
import { qrColors } from '@autoinvest/contract/tokens'

import { CopyRow } from '@/components/common/copy-row'
import { Column } from '@/components/common/layout'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { inFours } from '@/lib/utils/iban'

const QR_SIZE = 168

interface Props {
  order: Partial<BankDetails> & { amountCzk: string }
}

/** What to scan or type in a bank's app, for one payment or a standing order. */
export function BankOrder({ order }: Props): ReactElement {
  const { t } = useTranslation('money')
  const { radius, space } = useTheme()
  const format = useFormat()
  const { account = '', accountNumber = '', variableSymbol = '' } = order
  return (
    <Column gap="lg">
      {!!order.qrPayload && (
        <Column gap="sm" align="center">
          <View
            accessible
            role="img"
            aria-label={t('bank.qr')}
            style={{
              padding: space.xl,
              borderRadius: radius.card,
              backgroundColor: qrColors.paper,
            }}
          >
            <QRCode
              value={order.qrPayload}
              size={QR_SIZE}
              ecl="M"
              color={qrColors.ink}
              backgroundColor={qrColors.paper}
            />
          </View>
          <Text variant="small" color="secondary" align="center">
            {t('bank.scan')}
          </Text>
        </Column>
      )}
      <Column gap="none">
        <CopyRow label={t('bank.account')} value={accountNumber} />
        <CopyRow label={t('bank.symbol')} value={variableSymbol} />
        <CopyRow
          label={t('amount')}
          value={format.money(order.amountCzk)}
          copyText={String(Number(order.amountCzk))}
        />
        <CopyRow
          label={t('bank.iban')}
          value={inFours(account)}
          copyText={account}
        />
      </Column>
      <Text variant="small" color="secondary">
        {t('bank.note', { payee: order.payee })}
      </Text>
    </Column>
  )
}
