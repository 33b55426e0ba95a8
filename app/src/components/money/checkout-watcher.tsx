import { NavigationContainerRefContext } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { type ReactElement, use, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormat } from '@/hooks/use-format'
import { useAppDispatch, useAppSelector } from '@/hooks/use-store'
import { ApiError } from '@/lib/api/errors'
import { refreshAll } from '@/lib/queries/client'
import { isWaiting, paymentQuery } from '@/lib/queries/payments'
import { toast } from '@/lib/toast'
import { checkoutEnded } from '@/store/slices/checkouts'

function Watch({ id }: { id: string }): null {
  const { t } = useTranslation('money')
  const format = useFormat()
  const dispatch = useAppDispatch()
  const navigation = use(NavigationContainerRefContext)
  const { data: payment, error } = useQuery(paymentQuery(id))

  useEffect(() => {
    if (error instanceof ApiError && error.status === 404)
      dispatch(checkoutEnded(id))
    if (!payment || isWaiting(payment)) return
    dispatch(checkoutEnded(id))
    void refreshAll()
    const shown: { paymentId?: string } =
      navigation?.getCurrentRoute()?.params ?? {}
    if (shown.paymentId === id) return
    const amount = format.money(payment.amountCzk)
    if (payment.status === 'paid') toast.success(t('watch.paid', { amount }))
    else toast.error(t('watch.failed', { amount }))
  }, [id, payment, error, dispatch, navigation, format, t])

  return null
}

/** Polls each open checkout, also after a restart, and tells how it ended. */
export function CheckoutWatcher(): ReactElement[] {
  const open = useAppSelector(state => state.checkouts.open)
  return open.map(id => <Watch key={id} id={id} />)
}
