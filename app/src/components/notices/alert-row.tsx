import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { UnderWayItem } from '@autoinvest/contract/under-way'

import { Button } from '@/components/common/button'
import { IconBadge } from '@/components/common/icon'
import { Column } from '@/components/common/layout'
import { ListRow } from '@/components/common/rows'
import { Sheet } from '@/components/common/sheet'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { useOpenLink } from '@/hooks/use-open-link'
import { dismissNotice } from '@/lib/api/under-way'
import { queryClient } from '@/lib/queries/client'
import { underWayQuery } from '@/lib/queries/under-way'

import { LOOKS } from './notice-row'

type Alert = Extract<UnderWayItem, { kind: 'alert' }>

/** The name of its one action, if it has one. */
function useAction({ link, needsAction }: Alert): string | null {
  const { t } = useTranslation('alerts')
  const format = useFormat()
  switch (link.to) {
    case 'goal':
      return t(needsAction ? 'action.fix' : 'action.goal')
    case 'move':
      return t('action.move', { amount: format.money(link.amountCzk) })
    case 'plan':
      return t(link.amountCzk ? 'action.newPlan' : 'action.plan')
    case 'withdraw':
    case 'summary':
      return t(`action.${link.to}`)
    default:
      return null
  }
}

/** Something that we speak up about. It opens to its reason, its action and a way to dismiss it. */
export function AlertRow({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('alerts')
  const openLink = useOpenLink()
  const action = useAction(alert)
  const [open, setOpen] = useState(false)
  const { mutate: dismiss, isPending } = useMutation({
    mutationFn: () => dismissNotice(alert.id),
    onSuccess() {
      setOpen(false)
      return queryClient.invalidateQueries(underWayQuery)
    },
  })
  const [icon, tone] = LOOKS[alert.about]
  return (
    <>
      <ListRow
        leading={
          <IconBadge name={icon} tone={alert.needsAction ? 'warning' : tone} />
        }
        label={alert.title}
        hint={action ?? t('action.none')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={alert.title} onClose={() => setOpen(false)}>
        <Text>{alert.text}</Text>
        <Column gap="sm">
          {action && (
            <Button
              label={action}
              onPress={() => {
                setOpen(false)
                openLink(alert.link)
              }}
            />
          )}
          <Button
            label={t(action ? 'action.dismiss' : 'action.understood')}
            variant={action ? 'quiet' : undefined}
            needsNetwork
            busy={isPending}
            onPress={() => dismiss()}
          />
        </Column>
      </Sheet>
    </>
  )
}
