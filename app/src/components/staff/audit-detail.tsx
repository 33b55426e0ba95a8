import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { AuditEntry } from '@autoinvest/contract/staff'

import { useFormat } from '@/hooks/use-format'

import { Lines, showSum } from './bank/cells'

type Fields = Record<string, unknown>

const DAY = /^\d{4}-\d\d-\d\d$/
const FRACTIONS = ['rate', 'ter', 'weight', 'from', 'to']
const PRICES = ['close', 'correctedTo']

/** Ids, and what the heading says already. */
const LEFT_OUT = /Id$|^number$|^amountCzk$/

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null

/** Whom or what an entry concerns, and what it recorded, in words. */
export function AuditDetail({
  action,
  subject,
  about,
  clients,
  clientCount,
  detail,
}: AuditEntry): ReactElement {
  const { t } = useTranslation([
    'staff',
    'staffAlgorithm',
    'staffBank',
    'staffCompliance',
  ])
  const format = useFormat()

  function labelOf(name: string): string {
    return t(
      [
        `audit.fields.${name}`,
        `assumptions.${name}`,
        `staffCompliance:thresholds.${name}`,
        `staffBank:imports.counts.${name}`,
      ],
      { defaultValue: name }
    )
  }

  function show(name: string, value: unknown): string {
    if (typeof value === 'boolean') return t(value ? 'audit.yes' : 'audit.no')
    if (isFields(value))
      return Object.entries(value)
        .map(([part, inner]) => show(part, inner))
        .join(Array.isArray(value) ? ', ' : ' ')
    const text = String(value)
    if (name === 'blocks')
      return t(`staffCompliance:restrictions.blocks.${text}`, {
        defaultValue: text,
      })
    if (name === 'cause')
      return t(`staffCompliance:restrictions.causes.${text}`, {
        defaultValue: text,
      })
    if (FRACTIONS.includes(name)) return format.percent(text, { places: 4 })
    if (PRICES.includes(name)) return format.decimal(text)
    if (name.endsWith('Czk')) return format.money(text)
    return DAY.test(text) ? format.day(text) : text
  }

  function heading(): string {
    if (about) {
      const { name, amount, currency } = about
      const sum = amount && currency && showSum(format, { amount, currency })
      return [sum, name].filter(Boolean).join(' · ')
    }
    if (action.startsWith('model.')) {
      const [family = '', riskLevel] = subject.split('/')
      return t('staffAlgorithm:models.name', {
        family: t(`staffAlgorithm:family.${family}`, { defaultValue: family }),
        riskLevel,
      })
    }
    if (action === 'import.applied')
      return t(`staffBank:imports.kinds.${subject}`, { defaultValue: subject })
    if (action === 'client.searched') return subject
    return DAY.test(subject) ? format.day(subject) : labelOf(subject)
  }

  function changes(before: unknown, after: unknown): string[] {
    if (!isFields(before) || !isFields(after))
      return [`${show('from', before)} → ${show('to', after)}`]
    return Object.keys(after)
      .filter(name => before[name] !== after[name])
      .map(name => {
        const kind = action === 'settings.change' ? 'rate' : name
        return `${labelOf(name)}: ${show(kind, before[name])} → ${show(kind, after[name])}`
      })
  }

  const { from, to, before = from, after = to, ...rest } = detail
  const facts = Object.entries(rest)
    .filter(([name, value]) => value && !LEFT_OUT.test(name))
    .map(([name, value]) => `${labelOf(name)}: ${show(name, value)}`)
  const touched = clients
    .filter(({ name, goals }) => goals.length > 0 || name !== about?.name)
    .map(({ name, goals }) =>
      [name, ...goals.map(goal => goal.name)].join(' · ')
    )
  if (clientCount > clients.length)
    touched.push(t('audit.allClients', { total: clientCount }))
  return (
    <Lines
      main={heading()}
      notes={[
        ...(after === undefined ? [] : changes(before, after)),
        ...facts,
        ...touched,
      ]}
    />
  )
}
