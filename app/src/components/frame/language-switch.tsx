import type { ReactElement } from 'react'

import { Button } from '@/components/common/button'
import { useLanguage } from '@/hooks/use-language'
import { useAppDispatch } from '@/hooks/use-store'
import { languageChosen } from '@/store/slices/preferences'

export function LanguageSwitch(): ReactElement {
  const dispatch = useAppDispatch()
  const czech = useLanguage() === 'cs'
  return (
    <Button
      label={czech ? 'English' : 'Čeština'}
      variant="link"
      onPress={() => dispatch(languageChosen(czech ? 'en' : 'cs'))}
    />
  )
}
