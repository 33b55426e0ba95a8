import type { ReactElement } from 'react'

import { Button } from '@/components/common/button'
import { useFormat } from '@/hooks/use-format'
import { useAppDispatch } from '@/hooks/use-store'
import { languageChosen } from '@/store/slices/preferences'

export function LanguageSwitch(): ReactElement {
  const dispatch = useAppDispatch()
  const czech = useFormat().language === 'cs'
  return (
    <Button
      label={czech ? 'English' : 'Čeština'}
      variant="link"
      onPress={() => dispatch(languageChosen(czech ? 'en' : 'cs'))}
    />
  )
}
