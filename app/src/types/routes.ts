import type { NavigatorScreenParams } from '@react-navigation/native'
import type { StackScreenProps } from '@react-navigation/stack'
import type { ComponentType } from 'react'

// Params become part of the web address, so they are all text.

type AccountParams = {
  SignIn: undefined
  Register: undefined
  ForgotPassword: { email?: string } | undefined
  ResetPassword: undefined
  Identity: undefined
  Notices: undefined
  BankAccount: undefined
  ChangePassword: undefined
  NoticePreferences: undefined
  Fees: undefined
  About: undefined
  Help: undefined
  Document: { id: string }
  Messages: undefined
  Documents: undefined
  Details: undefined
  ChangeEmail: undefined
  ChangePhone: undefined
  ChangeAddress: undefined
  ChangeDocument: undefined
  Declaration: undefined
  SignIns: undefined
  MyData: undefined
  CloseAccount: undefined
}

type GoalParams = {
  Questionnaire: undefined
  /** With a goal it edits, starting from a suggested date or target if given. */
  GoalFlow:
    | {
        goalId?: string
        targetDate?: string
        targetAmount?: string
        crownShare?: string
      }
    | undefined
  GoalDetail: { goalId: string }
  Dip: undefined
  /** A stored document's id, `contract` or `employer`. */
  DipFile: { id: string }
}

/** As the `goalId` of a payment or a plan: all goals, by their shares. */
export const ALL = 'all'

type MoneyParams = {
  Split: undefined
  /** From `goalId`, perhaps with an offered destination and amount. */
  Move: { goalId: string; to?: string; amount?: string }
  Invest: { goalId?: string; amount?: string } | undefined
  Recurring: { goalId: string; amount?: string }
  Payment: { paymentId: string }
  Withdraw: { goalId: string; amount?: string }
  Withdrawal: { withdrawalId: string }
}

type ActivityParams = {
  Transaction: { id: string }
  Statement: { month: string }
  YearlySummary: { year: string }
  SummaryFile: { year: string }
}

export type TabParams = {
  Home: undefined
  Activity:
    | {
        goalId?: string
        type?: string
        from?: string
        to?: string
        q?: string
        /** `statements` shows only the documents. */
        view?: string
        /** The open row. */
        id?: string
        /** The open choice of a filter, or `export`. */
        sheet?: string
      }
    | undefined
  Settings: undefined
}

export type StackParams = {
  Welcome: undefined
  Tabs: NavigatorScreenParams<TabParams> | undefined
} & AccountParams &
  GoalParams &
  MoneyParams &
  ActivityParams

export type ScreenParams = StackParams & TabParams

/** The props of a screen file's default export. */
export type ScreenProps<Name extends keyof ScreenParams> = StackScreenProps<
  ScreenParams,
  Name
>

export interface RouteEntry<Name extends keyof ScreenParams> {
  /** The web address, such as `goals/:goalId`. */
  path: string
  /** Who may open it. Signed-in clients, unless stated. */
  access?: 'guest' | 'client' | 'anyone'
  /** The tab that lies below it when a link opens it. Home, unless stated. */
  tab?: keyof TabParams
  load: () => Promise<{ default: ComponentType<ScreenProps<Name>> }>
}

export type RouteList = { [Name in keyof ScreenParams]?: RouteEntry<Name> }

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
