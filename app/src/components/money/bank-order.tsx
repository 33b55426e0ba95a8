import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import QRCode from 'react-native-qrcode-svg'
import styled from 'styled-components/native'

import type { BankDetails } from '@autoinvest/contract/payments'
import { qrColors } from '@autoinvest/contract/tokens'

import { CopyRow } from '@/components/common/copy-row'
import { Column } from '@/components/common/layout'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { inFours } from '@/lib/utils/iban'

const QR_SIZE = 168

interface Props {
  order: Partial<BankDetails> & { amountCzk?: string }
  standing?: boolean
}

/** What to scan or type in a bank's app, for one payment or a standing order. */
export function BankOrder({ order, standing }: Props): ReactElement {
  const { t } = useTranslation('money')
  const format = useFormat()
  const { account = '', accountNumber = '', variableSymbol = '' } = order
  return (
    <Column gap="lg">
      {!!order.qrPayload && (
        <Column gap="sm" align="center">
          <Paper accessible role="img" aria-label={t('bank.qr')}>
            <QRCode
              value={order.qrPayload}
              size={QR_SIZE}
              ecl="M"
              color={qrColors.ink}
              backgroundColor={qrColors.paper}
            />
          </Paper>
          <Text variant="small" color="secondary" align="center">
            {t(standing ? 'bank.scanStanding' : 'bank.scan')}
          </Text>
        </Column>
      )}
      <Column gap="none">
        <CopyRow label={t('bank.account')} value={accountNumber} />
        <CopyRow label={t('bank.symbol')} value={variableSymbol} />
        {order.amountCzk && (
          <CopyRow
            label={t('amount')}
            value={format.money(order.amountCzk)}
            copyText={String(Number(order.amountCzk))}
          />
        )}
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

const Paper = styled.View`
  padding: ${({ theme }) => theme.space.xl}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${qrColors.paper};
`
