import type { DipDocument } from './dip.ts'
import type { Text } from './text.ts'

// The app and the PDFs name things alike.

export const DIP_PAPERS = {
  contract: { cs: 'Potvrzení o smlouvě DIP', en: 'Your DIP contract' },
  employer: {
    cs: 'Pokyny pro mzdovou účtárnu',
    en: 'Instructions for payroll',
  },
} satisfies Record<string, Text>

export function dipDocumentName({
  kind,
  year,
}: Pick<DipDocument, 'kind' | 'year'>): Text {
  return {
    certificate: {
      cs: `Potvrzení o DIP za rok ${year}`,
      en: `DIP certificate for ${year}`,
    },
    correction: {
      cs: `Opravené potvrzení o DIP za rok ${year}`,
      en: `Corrected DIP certificate for ${year}`,
    },
    ending: {
      cs: `Ukončení DIP v roce ${year}`,
      en: `Ending of the DIP in ${year}`,
    },
  }[kind]
}
