import type { texts } from '@/lib/lang/en'
import type { staffTexts } from '@/lib/lang/staff'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof texts & (typeof staffTexts)['en']
  }
}
