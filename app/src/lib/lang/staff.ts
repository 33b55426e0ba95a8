import csAccount from './cs/staff-account.json'
import csAlgorithm from './cs/staff-algorithm.json'
import csBank from './cs/staff-bank.json'
import csBroker from './cs/staff-broker.json'
import csReconciliation from './cs/staff-reconciliation.json'
import csClients from './cs/staff-clients.json'
import csCompliance from './cs/staff-compliance.json'
import csCorrections from './cs/staff-corrections.json'
import csDip from './cs/staff-dip.json'
import csProposals from './cs/staff-proposals.json'
import csStaff from './cs/staff.json'
import enAccount from './en/staff-account.json'
import enAlgorithm from './en/staff-algorithm.json'
import enBank from './en/staff-bank.json'
import enBroker from './en/staff-broker.json'
import enReconciliation from './en/staff-reconciliation.json'
import enClients from './en/staff-clients.json'
import enCompliance from './en/staff-compliance.json'
import enCorrections from './en/staff-corrections.json'
import enDip from './en/staff-dip.json'
import enProposals from './en/staff-proposals.json'
import enStaff from './en/staff.json'
import { addTexts } from './index'

export const staffTexts = {
  cs: {
    staff: csStaff,
    staffAccount: csAccount,
    staffBank: csBank,
    staffBroker: csBroker,
    staffReconciliation: csReconciliation,
    staffClients: csClients,
    staffCompliance: csCompliance,
    staffCorrections: csCorrections,
    staffDip: csDip,
    staffProposals: csProposals,
    staffAlgorithm: csAlgorithm,
  },
  en: {
    staff: enStaff,
    staffAccount: enAccount,
    staffBank: enBank,
    staffBroker: enBroker,
    staffReconciliation: enReconciliation,
    staffClients: enClients,
    staffCompliance: enCompliance,
    staffCorrections: enCorrections,
    staffDip: enDip,
    staffProposals: enProposals,
    staffAlgorithm: enAlgorithm,
  },
}

/** Only the console calls this, so savers never download its texts. */
export const addStaffTexts = (): void => addTexts(staffTexts)
