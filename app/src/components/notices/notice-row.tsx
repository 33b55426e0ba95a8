import { forAccountNotices } from '@autoinvest/contract/account-notices'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type { ClientNotice, NoticeKind } from '@autoinvest/contract/notices'

import { IconBadge, type IconName } from '@/components/common/icon'
import { Column, Row } from '@/components/common/layout'
import { Tappable } from '@/components/common/tappable'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { useOpenLink } from '@/hooks/use-open-link'
import type { Tone } from '@/lib/theme'

export const LOOKS: Record<NoticeKind, [IconName, Tone]> = {
  ...forAccountNotices<[IconName, Tone]>(() => ['user', 'info']),
  deposit_received: ['deposit', 'success'],
  payment_failed: ['card', 'danger'],
  standing_order_missed: ['bank', 'warning'],
  share_passed_on: ['pie-chart', 'info'],
  split_ended: ['pie-chart', 'warning'],
  plan_paused: ['pause', 'warning'],
  withdrawal_requested: ['withdrawal', 'info'],
  withdrawal_paid: ['withdrawal', 'info'],
  withdrawal_rejected: ['withdrawal', 'danger'],
  deposit_reversed: ['history', 'warning'],
  reversal_shared: ['history', 'warning'],
  withdrawal_called_off: ['withdrawal', 'danger'],
  debt_owed: ['history', 'danger'],
  debt_repaid: ['history', 'info'],
  payout_forced: ['scale', 'warning'],
  payout_bounced: ['bank', 'warning'],
  correction_up: ['edit', 'info'],
  correction_down: ['edit', 'warning'],
  goal_reached: ['target', 'success'],
  goal_behind: ['target', 'warning'],
  goal_date: ['calendar', 'info'],
  unplanned_money: ['repeat', 'info'],
  market_fall: ['line-chart', 'info'],
  sales_over_limit: ['percent', 'warning'],
  tax_year: ['document', 'info'],
  dip_room: ['palm', 'info'],
  dip_certificate: ['document', 'info'],
  dip_correction: ['document', 'warning'],
  dip_ended: ['palm', 'warning'],
  statement_ready: ['document', 'info'],
  fall: ['info', 'warning'],
  fee_change: ['percent', 'info'],
  fee_change_off: ['percent', 'info'],
  identity_approved: ['shield', 'success'],
  identity_rejected: ['id-card', 'warning'],
  iban_requested: ['bank', 'info'],
  iban_approved: ['bank', 'success'],
  iban_rejected: ['bank', 'warning'],
}

export function NoticeRow({ notice }: { notice: ClientNotice }): ReactElement {
  const { t } = useTranslation('settings')
  const format = useFormat()
  const open = useOpenLink()
  const [icon, tone] = LOOKS[notice.kind]
  return (
    <Tappable onPress={() => open(notice.link)}>
      <Line align="flex-start">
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
      </Line>
    </Tappable>
  )
}

const Line = styled(Row)`
  padding: ${({ theme }) => theme.space.md}px 0;
`
