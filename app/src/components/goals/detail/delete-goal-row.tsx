import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { GoalDetail } from '@autoinvest/contract/goals'

import { ConfirmDialog } from '@/components/common/confirm-dialog'
import { ListRow } from '@/components/common/rows'
import { ExpectedMoneyWarning } from '@/components/money/expected-money-warning'
import { useGo } from '@/hooks/use-go'
import { useOnline } from '@/hooks/use-online'
import { deleteGoal } from '@/lib/api/goals'
import { queryClient } from '@/lib/queries/client'
import { toast } from '@/lib/toast'

export function DeleteGoalRow({ goal }: { goal: GoalDetail }): ReactElement {
  const { t } = useTranslation('goals')
  const go = useGo()
  const online = useOnline()
  const [asking, setAsking] = useState(false)
  const removal = useMutation({
    mutationFn: () => deleteGoal(goal.id),
    onSettled: () => setAsking(false),
    onSuccess: () => {
      go.to('Home')
      // After the dialog has gone, as it takes its own toasts with it.
      setTimeout(() => toast.success(t('manage.deleted')))
      // This goal's own reads would now fail.
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => !queryKey.includes(goal.id),
      })
    },
  })
  return (
    <>
      <ListRow
        icon="trash"
        label={t('manage.delete')}
        hint={goal.canDelete ? undefined : t('manage.cannotDelete')}
        danger={goal.canDelete}
        disabled={!online}
        onPress={goal.canDelete ? () => setAsking(true) : undefined}
      />
      <ConfirmDialog
        visible={asking}
        title={t('manage.deleteTitle', { name: goal.name })}
        message={t('manage.deleteText')}
        confirmLabel={t('manage.delete')}
        danger
        busy={removal.isPending}
        onConfirm={() => removal.mutate()}
        onClose={() => setAsking(false)}
      >
        <ExpectedMoneyWarning goalId={goal.id} />
      </ConfirmDialog>
    </>
  )
}
