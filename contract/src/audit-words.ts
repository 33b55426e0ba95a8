import type { Text } from './text.ts'

const named = (cs: string, en: string): Text => ({ cs, en })

/** What the audit trail can record. The console shows these names, and searches them. */
export const AUDIT_ACTIONS = {
  'staff.add': named('Přidání zaměstnance', 'Staff account added'),
  'staff.remove': named('Odebrání zaměstnance', 'Staff account removed'),
  'staff.role': named('Změna role', 'Role changed'),
  'proposal.made': named('Podání návrhu', 'Proposal made'),
  'proposal.approved': named('Schválení návrhu', 'Proposal approved'),
  'proposal.declined': named('Zamítnutí návrhu', 'Proposal declined'),
  'proposal.withdrawn': named('Stažení návrhu', 'Proposal withdrawn'),
  'proposal.outdated': named('Návrh přestal platit', 'Proposal out of date'),
  'staff.sign_in': named('Přihlášení', 'Signed in'),
  'staff.sign_in_refused': named('Odmítnuté přihlášení', 'Sign-in refused'),
  'keys.rotate': named('Výměna klíčů', 'Keys rotated'),
  'client.searched': named('Hledání klienta', 'Clients searched'),
  'identity.viewed': named('Zobrazení klienta', 'Client viewed'),
  'history.viewed': named(
    'Zobrazení historie klienta',
    "Client's history viewed"
  ),
  'client.exported': named('Export spisu klienta', "Client's file exported"),
  'holdings.exported': named('Export majetku klientů', 'Holdings exported'),
  'restriction.added': named('Omezení účtu', 'Account restricted'),
  'restriction.lifted': named('Zrušení omezení', 'Restriction lifted'),
  'payout.forced': named(
    'Výplata dědici či exekutorovi',
    'Payout to an heir or bailiff'
  ),
  'payout.redirected': named(
    'Nový účet dědice či exekutora',
    "Heir's or bailiff's new account"
  ),
  'alert.closed': named('Uzavření upozornění', 'Alert closed'),
  'thresholds.change': named(
    'Změna hranic upozornění',
    'Alert thresholds changed'
  ),
  'identity.approved': named('Schválení totožnosti', 'Identity approved'),
  'identity.rejected': named('Zamítnutí totožnosti', 'Identity rejected'),
  'details.approved': named('Schválení nového dokladu', 'New ID approved'),
  'details.rejected': named('Zamítnutí nového dokladu', 'New ID rejected'),
  'email.planned': named('Naplánování změny e-mailu', 'New e-mail planned'),
  'email.cancelled': named('Zrušení změny e-mailu', 'New e-mail cancelled'),
  'messages.viewed': named('Zobrazení zpráv', 'Messages viewed'),
  'messages.answered': named('Odpověď klientovi', 'Client answered'),
  'messages.done': named('Zprávy bez odpovědi', 'Messages left unanswered'),
  'document.published': named('Zveřejnění dokumentu', 'Document published'),
  'iban.requested': named('Zadání nového účtu', 'New account entered'),
  'iban.approved': named('Schválení nového účtu', 'New account approved'),
  'iban.rejected': named('Zamítnutí nového účtu', 'New account rejected'),
  'import.applied': named('Import souboru', 'File imported'),
  'import.downloaded': named(
    'Stažení importovaného souboru',
    'Imported file downloaded'
  ),
  'payout.resent': named(
    'Nové odeslání vrácené výplaty',
    'Returned payout sent again'
  ),
  'transfer.bounced': named('Zápis vrácené platby', 'Bounced payment booked'),
  'transfer.credited': named('Přiřazení převodu', 'Transfer assigned'),
  'transfer.returned': named('Vrácení převodu', 'Transfer returned'),
  'transfer.dismissed': named('Vyřazení převodu', 'Transfer dismissed'),
  'transfer.booked': named('Zaúčtování storna', 'Reversal booked'),
  'transfer.repaid': named('Splátka dluhu', 'Debt repaid'),
  'transfer.settled': named('Zápis výplaty karet', 'Card payout booked'),
  'difference.booked': named('Zaúčtování rozdílu', 'Difference booked'),
  'day.signed': named('Potvrzení dne', 'Day signed off'),
  'ledger.export': named('Stažení účetnictví', 'Ledger downloaded'),
  'debt.closed': named('Uzavření dluhu', 'Debt closed'),
  'withdrawal.approved': named('Schválení výběru', 'Withdrawal approved'),
  'withdrawal.rejected': named('Zamítnutí výběru', 'Withdrawal rejected'),
  'withdrawal.paid': named('Vyplacení výběru', 'Withdrawal paid'),
  'payment_file.created': named('Nový platební soubor', 'Payment file made'),
  'payment_file.downloaded': named(
    'Stažení platebního souboru',
    'Payment file downloaded'
  ),
  'payment_file.released': named(
    'Povolení stáhnout soubor',
    'Download of a file allowed'
  ),
  'payment_file.paid': named('Vyplacení souboru', 'Payment file paid'),
  'payment.refund': named('Žádost o vrácení platby', 'Refund asked for'),
  'mail.retry': named('Nové odeslání e-mailů', 'Failed mail tried again'),
  'mail.dismiss': named('Vyřazení e-mailu', 'Failed mail given up'),
  'orders.export': named('Stažení pokynů', 'Orders downloaded'),
  'price.confirm': named('Potvrzení ceny', 'Price confirmed'),
  'price.correct': named('Oprava ceny', 'Price corrected'),
  'price.split': named('Zápis štěpení', 'Split recorded'),
  'price.expect_split': named('Ohlášení štěpení', 'Split announced'),
  'correction.dry-run': named('Zkouška opravy', 'Correction tried'),
  'correction.close': named('Zpětná oprava ceny', 'Past close corrected'),
  'correction.rate': named('Zpětná oprava kurzu', 'Past rate corrected'),
  'correction.split': named('Zpětná oprava štěpení', 'Past split corrected'),
  'fund.merger': named('Sloučení fondu', 'Fund merged'),
  'fund.closure': named('Zrušení fondu', 'Fund closed'),
  'fund.add': named('Přidání katalogu fondů', 'Fund catalogue added'),
  'fund.edit': named('Úprava fondu', 'Fund edited'),
  'fund.approve': named('Schválení fondu', 'Fund approved'),
  'fund.unapprove': named('Vyřazení fondu', 'Fund unapproved'),
  'model.dry-run': named('Zkouška modelu', 'Model tried'),
  'model.import': named('Nahrání modelu', 'Model imported'),
  'model.discard': named(
    'Zahození nahraného modelu',
    'Imported model discarded'
  ),
  'model.publish': named('Zveřejnění modelu', 'Model published'),
  'fee.schedule': named('Změna poplatku', 'Fee change scheduled'),
  'fee.cancel': named('Odvolání změny poplatku', 'Fee change called off'),
  'interest.schedule': named('Změna úroku', 'Interest change scheduled'),
  'interest.cancel': named(
    'Odvolání změny úroku',
    'Interest change called off'
  ),
  'settings.change': named('Změna nastavení', 'Setting changed'),
  'trading.halt': named('Zastavení provozu', 'Trading halted'),
  'trading.resume': named('Obnovení provozu', 'Trading resumed'),
} satisfies Record<string, Text>

export type AuditAction = keyof typeof AUDIT_ACTIONS
