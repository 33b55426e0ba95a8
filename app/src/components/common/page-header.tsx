import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import { space } from '@autoinvest/contract/tokens'

import { useWide } from '@/hooks/use-wide'

import { IconButton } from './button'
import { FadeIn } from './fade-in'
import { Text } from './text'

interface Props {
  title: string
  /** Fades in, in place of the title. */
  folded?: ReactNode
  onBack?: () => void
  children?: ReactNode
}

export function PageHeader({
  title,
  folded,
  onBack,
  children,
}: Props): ReactElement {
  const { t } = useTranslation()
  const wide = useWide()
  // The title fades only when it returns.
  const [wasFolded, setWasFolded] = useState(false)
  if (folded && !wasFolded) setWasFolded(true)
  const narrowVariant = onBack ? 'heading' : 'subtitle'

  return (
    <Bar $wide={wide}>
      {onBack && (
        <IconButton icon="chevron-left" label={t('back')} onPress={onBack} />
      )}
      <Middle
        key={folded ? 'folded' : 'title'}
        $inset={!wide && !onBack}
        instant={!wasFolded}
        rise={folded ? space.sm : -space.sm}
      >
        {folded ??
          (title !== '' && (
            <Text
              variant={wide ? 'title' : narrowVariant}
              level={1}
              numberOfLines={2}
            >
              {title}
            </Text>
          ))}
      </Middle>
      {children}
    </Bar>
  )
}

const Bar = styled.View<{ $wide: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: ${space.xs}px;
  min-height: ${({ $wide }) => ($wide ? 76 : 52)}px;
  padding: 0 ${({ $wide }) => ($wide ? 0 : space.xs)}px;
`

const Middle = styled(FadeIn)<{ $inset: boolean }>`
  flex: 1;
  padding-vertical: ${space.xs}px;
  padding-left: ${({ $inset }) => ($inset ? space.md : 0)}px;
`
