import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { CZECHIA } from '@autoinvest/contract/declarations'
import type { ClientFile } from '@autoinvest/contract/staff-clients'
import { QUESTIONS } from '@autoinvest/core/advice/questionnaire'

import { DetailRow, ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { useDocumentName } from '@/hooks/use-document-name'
import { useFormat } from '@/hooks/use-format'

/** What she has told us, and what she has agreed to. */
export function AnswersSection(client: ClientFile): ReactElement {
  const { t } = useTranslation(['staffCompliance', 'account', 'questionnaire'])
  const format = useFormat()
  const nameOf = useDocumentName()
  const { declaration, answers, acceptedDocuments } = client
  const country = (name: string): string =>
    name === CZECHIA ? t('file.czechia') : name
  const asked = (questionId: number, part: string | number): string =>
    t(`questionnaire:questions.${QUESTIONS[questionId - 1]}.${part}`, {
      defaultValue: String(part),
    })
  return (
    <>
      <Section
        title={t('file.declaration')}
        hint={declaration ? format.day(declaration.declaredAt) : t('file.none')}
        gap="none"
      >
        {declaration && (
          <>
            <DetailRow
              label={t('file.citizenship')}
              value={country(declaration.citizenship)}
            />
            <DetailRow
              label={t('file.taxResidence')}
              value={country(declaration.taxResidence)}
            />
            <DetailRow
              label={t('file.publicFunction')}
              value={t(
                `account:declaration.publicFunction.${declaration.publicFunction ? 'yes' : 'no'}`
              )}
              strong={declaration.publicFunction}
            />
            <DetailRow
              label={t('file.moneySource')}
              value={t(
                `account:declaration.moneySource.${declaration.moneySource}`
              )}
            />
          </>
        )}
      </Section>
      <Section
        title={t('questionnaire:title')}
        hint={answers.length === 0 ? t('file.none') : undefined}
        gap="none"
      >
        {answers.map(({ questionId, answer }) => (
          <ListRow
            key={questionId}
            label={asked(questionId, answer)}
            hint={asked(questionId, 'text')}
          />
        ))}
      </Section>
      <Section
        title={t('file.documents')}
        hint={
          acceptedDocuments.length === 0 ? t('file.noDocuments') : undefined
        }
        gap="none"
      >
        {acceptedDocuments.map(document => (
          <DetailRow
            key={document.id}
            label={t('file.version', {
              name: nameOf(document),
              version: document.version,
            })}
            value={format.dateTime(document.acceptedAt)}
          />
        ))}
      </Section>
    </>
  )
}
