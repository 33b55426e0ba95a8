import { isAnyOf, type Middleware } from '@reduxjs/toolkit'

import { shareWithOtherTabs, whenOtherTabShares } from '@/lib/device/other-tabs'

import { accountLanguageChosen } from './slices/language'
import { languageChosen, themeChosen } from './slices/preferences'

const isChoice = isAnyOf(accountLanguageChosen, languageChosen, themeChosen)

/** Each tab stores its whole state, so one that missed a choice would erase it. */
export const sharedChoices: Middleware = () => next => {
  whenOtherTabShares(next)
  return action => {
    if (isChoice(action)) shareWithOtherTabs(action)
    return next(action)
  }
}
