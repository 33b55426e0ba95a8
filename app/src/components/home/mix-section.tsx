import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type { MixPart } from '@autoinvest/contract/dashboard'
import { radius, space } from '@autoinvest/contract/tokens'
import type { Kind } from '@autoinvest/core/advice/mix'

import { Amount } from '@/components/common/amount'
import { Column } from '@/components/common/layout'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { kindColor } from '@/lib/theme'

/** What all her money is in, in the words of a goal's mix. */
export function MixSection({ mix }: { mix: MixPart[] }): ReactElement {
  const { t } = useTranslation(['home', 'common'])
  const format = useFormat()
  return (
    <Section title={t('mix')}>
      <Bar aria-hidden>
        {mix.map(({ kind, percent }) => (
          <Stretch key={kind} $kind={kind} style={{ flexGrow: percent }} />
        ))}
      </Bar>
      <Column gap="md" role="list">
        {mix.map(({ kind, valueCzk, percent }) => {
          const words = kind === 'cash' ? 'waiting' : kind
          return (
            <Part key={kind} role="listitem">
              <Dot $kind={kind} />
              <Words gap="none">
                <Text variant="strong">{t(`common:kind.${words}`)}</Text>
                <Text variant="small" color="secondary">
                  {t(`common:kindHint.${words}`)}
                </Text>
              </Words>
              <Column gap="none" align="flex-end">
                <Text variant="strong">{format.percent(percent / 100)}</Text>
                <Amount value={valueCzk} variant="small" color="secondary" />
              </Column>
            </Part>
          )
        })}
      </Column>
    </Section>
  )
}

const Bar = styled.View`
  flex-direction: row;
  gap: 3px;
  height: 12px;
`

const Stretch = styled.View<{ $kind: Kind }>`
  flex-basis: 4px;
  border-radius: ${radius.bar}px;
  background-color: ${({ theme, $kind }) => kindColor(theme, $kind)};
`

const Part = styled.View`
  flex-flow: row wrap;
  align-items: flex-start;
  justify-content: flex-end;
  column-gap: ${space.md}px;
`

const Dot = styled.View<{ $kind: Kind }>`
  width: 10px;
  height: 10px;
  margin-top: 6px;
  border-radius: 5px;
  background-color: ${({ theme, $kind }) => kindColor(theme, $kind)};
`

/** With large text, the figures move under the words. */
const Words = styled(Column)`
  flex-grow: 1;
  flex-basis: 50%;
`
