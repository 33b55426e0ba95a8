import { MAX_SEARCH_LENGTH } from '@autoinvest/contract/activity-filters'
import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Input } from '@/components/common/text-field'

const PAUSE_MS = 250

interface Props {
  value: string
  onChange: (text: string) => void
}

/** Searches once the typing pauses. */
export function SearchBox({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation('activity')
  const [typed, setTyped] = useState<string | null>(null)

  useEffect(() => {
    if (typed === null) return
    const timer = setTimeout(() => onChange(typed), PAUSE_MS)
    return () => clearTimeout(timer)
  }, [onChange, typed])
  if (typed === value) setTyped(null)

  return (
    <Input
      hideLabel
      kind="search"
      icon="search"
      label={t('filter.search')}
      placeholder={t('filter.searchHint')}
      maxLength={MAX_SEARCH_LENGTH}
      value={typed ?? value}
      onChangeText={setTyped}
    />
  )
}
