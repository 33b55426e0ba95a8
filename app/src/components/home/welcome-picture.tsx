import type { ReactElement } from 'react'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'
import styled, { useTheme } from 'styled-components/native'

import { mark, radius } from '@autoinvest/contract/tokens'

import { paint } from '@/lib/theme'

const GROUND = 196
const COIN = { width: 52, height: 11, pitch: 14 }
/** The left edge of each stack of coins, and how many it has. */
const STACKS = [
  { x: 46, coins: 1 },
  { x: 118, coins: 3 },
  { x: 190, coins: 4 },
  { x: 262, coins: 7 },
]

/** Stacks of coins that grow from left to right, each with a seedling on top. */
export function WelcomePicture({ height }: { height: number }): ReactElement {
  const { colors, slices } = useTheme()
  return (
    <Ground aria-hidden style={{ height }}>
      <Svg width="100%" height="100%" viewBox="0 0 360 220">
        <Circle cx={70} cy={58} r={30} fill={colors.button} opacity={0.1} />
        <Circle cx={70} cy={58} r={18} fill={colors.button} opacity={0.16} />
        {STACKS.map(({ x, coins }, index) => {
          const scale = 0.9 + index * 0.42
          const top = GROUND - coins * COIN.pitch
          const left = x + COIN.width / 2 - (mark.size / 2) * scale
          return (
            <G key={x}>
              <Path
                d={mark.path}
                fill={slices[1]}
                transform={`translate(${left} ${top - 36 * scale}) scale(${scale})`}
              />
              {Array.from({ length: coins }, (_, coin) => (
                <Rect
                  key={coin}
                  x={x + (coin % 2 === 0 ? 0 : 3) - (coin % 3)}
                  y={top + coin * COIN.pitch}
                  width={COIN.width}
                  height={COIN.height}
                  rx={COIN.height / 2}
                  fill={colors.button}
                  opacity={1 - coin * 0.09}
                />
              ))}
            </G>
          )
        })}
        <Path
          d={`M28 ${GROUND + 1}H332`}
          stroke={colors.button}
          strokeWidth={2}
          strokeLinecap="round"
          opacity={0.25}
        />
      </Svg>
    </Ground>
  )
}

const Ground = styled.View`
  border-radius: ${radius.sheet}px;
  background-color: ${paint('accentTint')};
`
