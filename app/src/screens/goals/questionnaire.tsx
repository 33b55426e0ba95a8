import type { ReactElement } from 'react'

import { QuestionnaireBody } from '@/components/questionnaire/questionnaire-body'

export default function Questionnaire(): ReactElement {
  return <QuestionnaireBody />
}
