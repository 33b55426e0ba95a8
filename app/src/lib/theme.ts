import {
  type Palette,
  palettes,
  radius,
  type Scheme,
  size,
  sliceColors,
  space,
} from '@autoinvest/contract/tokens'
import type { Kind } from '@autoinvest/core/advice/mix'

export type ColorName = keyof Palette

export interface Theme {
  scheme: Scheme
  colors: Palette
  slices: typeof sliceColors
  space: typeof space
  radius: typeof radius
  size: typeof size
}

const themeOf = (scheme: Scheme): Theme => ({
  scheme,
  colors: palettes[scheme],
  slices: sliceColors,
  space,
  radius,
  size,
})

export const themes: Record<Scheme, Theme> = {
  light: themeOf('light'),
  dark: themeOf('dark'),
}

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger'

/** The ink and the ground of banners, pills and icon badges. */
export const TONES: Record<Tone, { ink: ColorName; ground: ColorName }> = {
  neutral: { ink: 'secondary', ground: 'chip' },
  info: { ink: 'accent', ground: 'accentTint' },
  success: { ink: 'gain', ground: 'gainTint' },
  warning: { ink: 'warning', ground: 'warningTint' },
  danger: { ink: 'loss', ground: 'lossTint' },
}

/** A colour of the current theme, for a styled piece. */
export const paint =
  (name: ColorName) =>
  ({ theme }: { theme: Theme }): string =>
    theme.colors[name]

/** Each kind of holding has one colour, wherever a mix is drawn. */
export const kindColor = ({ slices, colors }: Theme, kind: Kind): string =>
  ({
    equity: slices[0],
    bond: slices[1],
    money_market: slices[2],
    cash: colors.outline,
  })[kind]
