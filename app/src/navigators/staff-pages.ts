import type { ComponentType } from 'react'

import type { AuditAction } from '@autoinvest/contract/audit-words'

import type { IconName } from '@/components/common/icon'
import { i18n } from '@/lib/lang'

export interface StaffPage {
  /** Its address after `/admin/`, and its route's name. */
  path: string
  icon: IconName
  label: () => string
  /** The server's queues that it works through, counted beside its label. */
  queues?: string[]
  /** For a page that is of no use to a role that may not do this. */
  does?: AuditAction
  load: () => Promise<{ default: ComponentType }>
  /** The screen of one open item, at `/admin/path/id`. */
  loadItem?: StaffPage['load']
}

/** In the order of the navigation. The console opens on the first. */
export const STAFF_PAGES: StaffPage[] = [
  {
    path: 'today',
    icon: 'calendar',
    label: () => i18n.t('staff:today.title'),
    load: () => import('@/screens/staff/today'),
  },
  {
    path: 'imports',
    icon: 'upload',
    label: () => i18n.t('staffBank:imports.title'),
    does: 'import.applied',
    load: () => import('@/screens/staff/imports'),
  },
  {
    path: 'reconciliation',
    icon: 'scale',
    label: () => i18n.t('staffReconciliation:title'),
    queues: ['differences'],
    load: () => import('@/screens/staff/reconciliation'),
  },
  {
    path: 'tickets',
    icon: 'clipboard',
    label: () => i18n.t('staffBroker:tickets.title'),
    load: () => import('@/screens/staff/tickets'),
  },
  {
    path: 'house',
    icon: 'wallet',
    label: () => i18n.t('staffBroker:house.title'),
    load: () => import('@/screens/staff/house'),
  },
  // Queues
  {
    path: 'proposals',
    icon: 'check-circle',
    label: () => i18n.t('staffProposals:title'),
    queues: ['proposals'],
    load: () => import('@/screens/staff/proposals'),
    loadItem: () => import('@/screens/staff/proposal'),
  },
  {
    path: 'verification',
    icon: 'id-card',
    label: () => i18n.t('staffClients:verification'),
    queues: ['identities', 'ibanChanges', 'detailChanges'],
    load: () => import('@/screens/staff/verification'),
    loadItem: () => import('@/screens/staff/client'),
  },
  {
    path: 'alerts',
    icon: 'warning',
    label: () => i18n.t('staffCompliance:alerts.title'),
    queues: ['complianceAlerts'],
    load: () => import('@/screens/staff/compliance-alerts'),
    loadItem: () => import('@/screens/staff/client'),
  },
  {
    path: 'transfers',
    icon: 'swap',
    label: () => i18n.t('staffBank:transfers.title'),
    queues: ['transfers'],
    load: () => import('@/screens/staff/transfers'),
    loadItem: () => import('@/screens/staff/transfer'),
  },
  {
    path: 'withdrawals',
    icon: 'withdrawal',
    label: () => i18n.t('staffBank:withdrawals.title'),
    queues: ['withdrawals'],
    load: () => import('@/screens/staff/withdrawals'),
    loadItem: () => import('@/screens/staff/withdrawal'),
  },
  {
    path: 'payment-files',
    icon: 'bank',
    label: () => i18n.t('staffBank:files.title'),
    queues: ['duePayments'],
    load: () => import('@/screens/staff/payment-files'),
    loadItem: () => import('@/screens/staff/payment-file'),
  },
  {
    path: 'held-prices',
    icon: 'line-chart',
    label: () => i18n.t('staffAlgorithm:prices.title'),
    queues: ['heldPrices'],
    load: () => import('@/screens/staff/quarantine'),
  },
  {
    path: 'late-payments',
    icon: 'card',
    label: () => i18n.t('staff:late.title'),
    queues: ['latePayments'],
    load: () => import('@/screens/staff/late-payments'),
  },
  {
    path: 'messages',
    icon: 'help',
    label: () => i18n.t('staffAccount:messages.title'),
    queues: ['messages'],
    load: () => import('@/screens/staff/messages'),
    loadItem: () => import('@/screens/staff/thread'),
  },
  {
    path: 'failed-mail',
    icon: 'mail',
    label: () => i18n.t('staffClients:mail.title'),
    queues: ['failedMail'],
    load: () => import('@/screens/staff/failed-mail'),
  },
  // Clients and the market
  {
    path: 'models',
    icon: 'pie-chart',
    label: () => i18n.t('staffAlgorithm:models.title'),
    queues: ['models'],
    load: () => import('@/screens/staff/models'),
    loadItem: () => import('@/screens/staff/model'),
  },
  {
    path: 'funds',
    icon: 'layers',
    label: () => i18n.t('staffAlgorithm:funds.title'),
    load: () => import('@/screens/staff/funds'),
  },
  {
    path: 'corrections',
    icon: 'edit',
    label: () => i18n.t('staffCorrections:title'),
    load: () => import('@/screens/staff/corrections'),
  },
  {
    path: 'clients',
    icon: 'users',
    label: () => i18n.t('staffClients:clients'),
    load: () => import('@/screens/staff/clients'),
    loadItem: () => import('@/screens/staff/client'),
  },
  {
    path: 'documents',
    icon: 'document',
    label: () => i18n.t('staffAccount:documents.title'),
    load: () => import('@/screens/staff/documents'),
  },
  {
    path: 'settings',
    icon: 'sliders',
    label: () => i18n.t('staff:settings.title'),
    load: () => import('@/screens/staff/settings'),
  },
  {
    path: 'audit',
    icon: 'history',
    label: () => i18n.t('staff:audit.title'),
    load: () => import('@/screens/staff/audit'),
  },
]
