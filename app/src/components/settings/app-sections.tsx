import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { useGo } from '@/hooks/use-go'
import { useLanguage } from '@/hooks/use-language'
import { useAppDispatch, useAppSelector } from '@/hooks/use-store'
import { accountLanguageChosen } from '@/store/slices/language'
import { themeChosen } from '@/store/slices/preferences'

import { ChoiceSetting } from './choice-setting'
import { LinkGroup } from './link-group'
import { SignOutRow } from './sign-out-row'

/** Each in its own language, so that anyone can find theirs. */
const LANGUAGES = [
  { value: 'cs', label: 'Čeština' },
  { value: 'en', label: 'English' },
] as const
const THEMES = ['device', 'light', 'dark'] as const

export function AppSections(): ReactElement {
  const { t } = useTranslation('settings')
  const go = useGo()
  const dispatch = useAppDispatch()
  const language = useLanguage()
  const theme = useAppSelector(state => state.preferences.theme)
  return (
    <>
      <Section title={t('groups.app')} gap="none">
        <ListRow
          icon="bell"
          label={t('preferences.title')}
          onPress={() => go.to('NoticePreferences')}
        />
        <ChoiceSetting
          icon="globe"
          label={t('language')}
          options={LANGUAGES}
          value={language}
          onChange={chosen => dispatch(accountLanguageChosen(chosen))}
        />
        <ChoiceSetting
          icon="moon"
          label={t('theme.label')}
          options={THEMES.map(value => ({ value, label: t(`theme.${value}`) }))}
          value={theme}
          onChange={chosen => dispatch(themeChosen(chosen))}
        />
      </Section>
      <LinkGroup name="support" />
      <Section gap="none">
        <SignOutRow />
      </Section>
    </>
  )
}
