import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type { MonthHeading, Statement } from '@autoinvest/contract/activity'

import { IconButton } from '@/components/common/button'
import { Chip } from '@/components/common/chips'
import { Row } from '@/components/common/layout'
import { Text } from '@/components/common/text'
import { useFileAction } from '@/hooks/use-file-action'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { getFile } from '@/lib/api/activity'
import { canShareFiles, shareFile } from '@/lib/device/files'

export function ShareStatement({
  statement: { month, fileUrl },
}: {
  statement: Statement
}): ReactElement {
  const { t } = useTranslation('activity')
  const format = useFormat()
  const { busy, run } = useFileAction()
  const shares = canShareFiles()
  const share = async (): Promise<void> =>
    shareFile({
      name: t('statement.fileName', { month }),
      type: 'application/pdf',
      bytes: await getFile(fileUrl),
    })
  return (
    <IconButton
      icon={shares ? 'share' : 'download'}
      color="secondary"
      label={t(shares ? 'statement.share' : 'statement.download', {
        month: format.month(month),
      })}
      disabled={busy}
      onPress={() => void run(share)}
    />
  )
}

/** When a statement that is not there yet will come. */
export function useStatementDue(
  today: string | undefined
): (statementOn: string) => string {
  const { t } = useTranslation('activity')
  const format = useFormat()
  return statementOn =>
    today && statementOn <= today
      ? t('statement.preparing')
      : t('statement.due', { day: format.shortDay(statementOn) })
}

/** The right side of a month's heading. */
export function StatementActions({
  heading,
  today,
}: {
  heading: MonthHeading
  today?: string
}): ReactElement | null {
  const { t } = useTranslation('activity')
  const format = useFormat()
  const go = useGo()
  const due = useStatementDue(today)
  const { month, statement, statementOn } = heading
  if (statement)
    return (
      <Actions gap="none">
        <Chip
          icon="document"
          label={t('statement.short')}
          aria-label={t('statement.title', { month: format.month(month) })}
          onPress={() => go.to('Statement', { month })}
        />
        <ShareStatement statement={statement} />
      </Actions>
    )
  return statementOn ? (
    <Text variant="small" color="secondary" align="right">
      {due(statementOn)}
    </Text>
  ) : null
}

/** The icon's own padding reaches into the gutter. */
const Actions = styled(Row)`
  margin-right: -10px;
`
