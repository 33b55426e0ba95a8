import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { DimensionValue } from 'react-native'
import styled from 'styled-components/native'

import { radius } from '@autoinvest/contract/tokens'

import { paint } from '@/lib/theme'

import { Column, Row } from './layout'
import { Shimmer } from './shimmer'

interface BoneProps {
  width?: DimensionValue
  height?: number
  round?: boolean
}

/** One shimmering shape of a skeleton. */
export function Bone({
  width = '100%',
  height = 14,
  round,
}: BoneProps): ReactElement {
  const borderRadius = round ? height / 2 : radius.control
  return (
    <Shape style={{ width, height, borderRadius }}>
      <Shimmer />
    </Shape>
  )
}

/** Stands in for a list of two-line rows. */
export function RowsSkeleton({ rows = 4 }: { rows?: number }): ReactElement {
  const { t } = useTranslation()
  return (
    <Column gap="xl" role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rows }, (_, index) => (
        <Row key={index}>
          <Bone width={40} height={40} round />
          <Column gap="sm" grow>
            <Bone width="55%" />
            <Bone width="35%" height={11} />
          </Column>
          <Bone width={64} />
        </Row>
      ))}
    </Column>
  )
}

/** Stands in for a balance over its chart. */
export function BalanceSkeleton(): ReactElement {
  const { t } = useTranslation()
  return (
    <Column role="progressbar" aria-label={t('loading')}>
      <Bone width={96} />
      <Bone width={200} height={34} />
      <Bone width={140} />
      <Bone height={160} />
    </Column>
  )
}

const Shape = styled.View`
  overflow: hidden;
  background-color: ${paint('chip')};
`
