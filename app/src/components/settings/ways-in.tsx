import { useMutation, useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/button'
import { Page } from '@/components/common/page'
import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { useFormat } from '@/hooks/use-format'
import { useAppDispatch, useAppSelector } from '@/hooks/use-store'
import { endWayIn } from '@/lib/api/own-account'
import { refreshAll } from '@/lib/queries/client'
import { waysInQuery } from '@/lib/queries/own-account'
import { toast } from '@/lib/toast'
import { passkeySwitched } from '@/store/slices/account'

interface WayInProps {
  kind: Parameters<typeof endWayIn>[0]
  id: string
  label: string
  hint: string
}

function WayIn({ kind, id, label, hint }: WayInProps): ReactElement {
  const { t } = useTranslation('account')
  const dispatch = useAppDispatch()
  const ownPasskey = useAppSelector(state => state.account.passkeyId)
  const verb = kind === 'passkeys' ? 'remove' : 'end'
  const { mutate, isPending } = useMutation({
    mutationFn: () => endWayIn(kind, id),
    onSuccess: () => {
      if (id === ownPasskey) dispatch(passkeySwitched(undefined))
      toast.success(t(`waysIn.${verb}Done`))
    },
    onSettled: () => refreshAll(),
  })
  return (
    <ListRow
      label={label}
      hint={hint}
      trailing={
        <Button
          label={t(`waysIn.${verb}`)}
          aria-label={`${t(`waysIn.${verb}`)}: ${label}`}
          variant="quiet"
          compact
          needsNetwork
          busy={isPending}
          onPress={() => mutate()}
        />
      }
    />
  )
}

export function WaysIn(): ReactElement {
  const { t } = useTranslation('account')
  const format = useFormat()
  const { signIns, devices, passkeys } = useSuspenseQuery(waysInQuery).data
  const unknown = t('waysIn.unknown')
  const here = signIns.find(({ current }) => current)
  return (
    <Page title={t('waysIn.title')} refreshable>
      <Section hint={t('waysIn.lead')} title={t('waysIn.devices')} gap="none">
        {here && (
          <ListRow label={t('waysIn.here')} hint={here.label ?? undefined} />
        )}
        {signIns
          .filter(signIn => signIn !== here)
          .map(({ id, label, lastUsedAt }) => (
            <WayIn
              key={id}
              kind="sign-ins"
              id={id}
              label={label ?? unknown}
              hint={t('waysIn.used', { when: format.dateTime(lastUsedAt) })}
            />
          ))}
        {devices.map(({ id, createdAt }) => (
          <WayIn
            key={id}
            kind="devices"
            id={id}
            label={t('waysIn.phone')}
            hint={t('waysIn.added', { day: format.day(createdAt) })}
          />
        ))}
      </Section>
      {passkeys.length > 0 && (
        <Section
          title={t('waysIn.passkeys')}
          hint={t('waysIn.passkeysHint')}
          gap="none"
        >
          {passkeys.map(({ id, label, createdAt }) => (
            <WayIn
              key={id}
              kind="passkeys"
              id={id}
              label={label ?? unknown}
              hint={t('waysIn.added', { day: format.day(createdAt) })}
            />
          ))}
        </Section>
      )}
    </Page>
  )
}
