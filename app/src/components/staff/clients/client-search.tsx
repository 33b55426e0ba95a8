import { useSuspenseQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { MIN_SEARCH_LENGTH } from '@autoinvest/contract/staff-clients'

import { Banner } from '@/components/common/banner'
import { Boundary } from '@/components/common/boundary'
import { Button } from '@/components/common/button'
import { Section } from '@/components/common/section'
import { Input } from '@/components/common/text-field'
import { Table } from '@/components/staff/table'
import { useConsole } from '@/hooks/use-console'
import { staffApi } from '@/lib/api/staff'

function Results({ q }: { q: string }): ReactElement {
  const { openItem } = useConsole()
  const { t } = useTranslation('staffClients')
  const { data } = useSuspenseQuery({
    queryKey: ['staff', 'clients', q],
    queryFn: () => staffApi.get('/staff/clients', { q }),
  })
  return (
    <>
      {data.more && <Banner message={t('search.more')} />}
      <Table
        label={t('clients')}
        items={data.items}
        keyOf={client => client.id}
        empty={t('search.empty')}
        columns={[
          {
            title: t('name'),
            flex: 1.5,
            cell: client => client.fullName ?? '–',
          },
          { title: t('email'), flex: 2, cell: client => client.email },
          { title: t('check'), cell: client => t(`kyc.${client.kycStatus}`) },
        ]}
        actionsFlex={1}
        actions={client => (
          <Button
            label={t('open')}
            variant="quiet"
            compact
            onPress={() => openItem(client.id)}
          />
        )}
      />
    </>
  )
}

/** The search is in the address, so that other pages can link to a client. */
function Search({ q }: { q: string }): ReactElement {
  const { t } = useTranslation('staffClients')
  const { setParams } = useConsole()
  const [typed, setTyped] = useState(q)
  return (
    <Input
      kind="search"
      icon="search"
      label={t('search.label')}
      hint={t('search.hint')}
      maxLength={254}
      autoFocus
      value={typed}
      onChangeText={setTyped}
      onSubmit={() => setParams({ q: typed.trim() })}
    />
  )
}

export function ClientSearch(): ReactElement {
  const { q = '' } = useConsole().params
  return (
    <Section key={q}>
      <Search q={q} />
      {q.length >= MIN_SEARCH_LENGTH && (
        <Boundary>
          <Results q={q} />
        </Boundary>
      )}
    </Section>
  )
}
