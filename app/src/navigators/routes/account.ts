import type { RouteList } from '@/types/routes'

export const accountRoutes: RouteList = {
  Register: {
    path: 'register',
    access: 'guest',
    load: () => import('@/screens/account/register'),
  },
  SignIn: {
    path: 'sign-in',
    access: 'guest',
    load: () => import('@/screens/account/sign-in'),
  },
  ForgotPassword: {
    path: 'forgot-password',
    access: 'anyone',
    load: () => import('@/screens/account/forgot-password'),
  },
  ResetPassword: {
    path: 'reset-password',
    access: 'anyone',
    load: () => import('@/screens/account/reset-password'),
  },
  Identity: {
    path: 'identity',
    load: () => import('@/screens/account/identity'),
  },
  Notices: { path: 'notices', load: () => import('@/screens/account/notices') },
  Settings: {
    path: 'settings',
    load: () => import('@/screens/settings/settings'),
  },
  BankAccount: {
    path: 'settings/bank-account',
    tab: 'Settings',
    load: () => import('@/screens/settings/bank-account'),
  },
  ChangePassword: {
    path: 'settings/password',
    tab: 'Settings',
    load: () => import('@/screens/settings/change-password'),
  },
  NoticePreferences: {
    path: 'settings/notifications',
    tab: 'Settings',
    load: () => import('@/screens/settings/notice-preferences'),
  },
  Fees: {
    path: 'fees',
    access: 'anyone',
    load: () => import('@/screens/settings/fees'),
  },
}
