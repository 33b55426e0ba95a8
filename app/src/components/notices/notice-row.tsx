import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'styled-components/native'

import type { ClientNotice, NoticeKind } from '@autoinvest/contract/notices'

import { IconBadge, type IconName } from '@/components/common/icon'
import { Column, Row } from '@/components/common/layout'
import { Tappable } from '@/components/common/tappable'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import type { Tone } from '@/lib/theme'

type Destination = 'Activity' | 'Home' | 'Identity' | 'BankAccount' | 'Fees'

const LOOKS: Record<NoticeKind, [IconName, Tone, Destination]> = {
  deposit_received: ['deposit', 'success', 'Activity'],
  payment_failed: ['card', 'danger', 'Activity'],
  plan_paused: ['pause', 'warning', 'Home'],
  withdrawal_requested: ['withdrawal', 'info', 'Activity'],
  withdrawal_paid: ['withdrawal', 'info', 'Activity'],
  withdrawal_rejected: ['withdrawal', 'danger', 'Activity'],
  statement_ready: ['document', 'info', 'Activity'],
  fall: ['info', 'warning', 'Home'],
  fee_change: ['percent', 'info', 'Fees'],
  fee_change_off: ['percent', 'info', 'Fees'],
  identity_approved: ['shield', 'success', 'Home'],
  identity_rejected: ['id-card', 'warning', 'Identity'],
  iban_requested: ['bank', 'info', 'BankAccount'],
  iban_approved: ['bank', 'success', 'BankAccount'],
  iban_rejected: ['bank', 'warning', 'BankAccount'],
}

export function NoticeRow({ notice }: { notice: ClientNotice }): ReactElement {
  const { t } = useTranslation('settings')
  const { space } = useTheme()
  const format = useFormat()
  const go = useGo()
  const [icon, tone, destination] = LOOKS[notice.kind]
  return (
    <Tappable onPress={() => go.to(destination)}>
      <Row align="flex-start" style={{ paddingVertical: space.md }}>
        <IconBadge name={icon} tone={tone} />
        <Column gap="xs" grow>
          <Text variant="strong">{notice.title}</Text>
          <Text color="secondary">{notice.text}</Text>
          <Row gap="sm" wrap>
            {!notice.read && (
              <Text variant="label" color="accent">
                {t('notices.new')}
              </Text>
            )}
            <Text variant="small" color="hint">
              {format.dateTime(notice.createdAt)}
            </Text>
          </Row>
        </Column>
      </Row>
    </Tappable>
  )
}
