import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { IdentityBanner, RootedBanner } from '@/components/account/banners'
import { OfflineBanner } from '@/components/common/banner'
import { IconBadge } from '@/components/common/icon'
import { Page } from '@/components/common/page'
import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { BiometricsRow } from '@/components/settings/biometrics-row'
import { ChoiceSetting } from '@/components/settings/choice-setting'
import { SignOutRow } from '@/components/settings/sign-out-row'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { useAppDispatch, useAppSelector } from '@/hooks/use-store'
import { feesQuery, profileQuery } from '@/lib/queries/profile'
import { languageChosen, themeChosen } from '@/store/slices/preferences'

/** Each in its own language, so that anyone can find theirs. */
const LANGUAGES = [
  { value: 'cs', label: 'Čeština' },
  { value: 'en', label: 'English' },
] as const
const THEMES = ['device', 'light', 'dark'] as const

/** Nothing here waits for the server, so signing out works offline too. */
export default function Settings(): ReactElement {
  const { t } = useTranslation(['settings', 'common'])
  const dispatch = useAppDispatch()
  const format = useFormat()
  const go = useGo()
  const email = useAppSelector(state => state.session.email) ?? ''
  const theme = useAppSelector(state => state.preferences.theme)
  const { data: profile } = useQuery(profileQuery)
  const { data: fees } = useQuery(feesQuery)

  const appSettings = (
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
          value={format.language}
          onChange={language => dispatch(languageChosen(language))}
        />
        <ChoiceSetting
          icon="moon"
          label={t('theme.label')}
          options={THEMES.map(value => ({ value, label: t(`theme.${value}`) }))}
          value={theme}
          onChange={chosen => dispatch(themeChosen(chosen))}
        />
      </Section>
      <Section gap="none">
        <SignOutRow />
      </Section>
    </>
  )

  return (
    <Page title={t('common:tabs.Settings')} aside={appSettings}>
      <Section gap="md">
        <ListRow
          leading={<IconBadge name="user" size={48} />}
          label={profile?.fullName ?? email}
          hint={profile?.fullName ? email : undefined}
        />
        <OfflineBanner />
        <RootedBanner />
        <IdentityBanner />
      </Section>
      <Section title={t('groups.investing')} gap="none">
        {profile?.maskedIban !== null && (
          <ListRow
            icon="bank"
            label={t('account.title')}
            hint={profile?.maskedIban}
            onPress={() => go.to('BankAccount')}
          />
        )}
        <ListRow
          icon="clipboard"
          label={t('questionnaire.label')}
          hint={
            profile?.riskScore
              ? t('questionnaire.score', { score: profile.riskScore })
              : undefined
          }
          onPress={() => go.to('Questionnaire')}
        />
        <ListRow
          icon="percent"
          label={t('fees.title')}
          value={
            fees &&
            t('fees.yearly', { rate: format.percent(fees.annualFeeRate) })
          }
          onPress={() => go.to('Fees')}
        />
      </Section>
      <Section title={t('groups.security')} gap="none">
        <BiometricsRow />
        <ListRow
          icon="key"
          label={t('password.title')}
          onPress={() => go.to('ChangePassword')}
        />
      </Section>
    </Page>
  )
}
