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
  About: {
    path: 'about',
    access: 'anyone',
    load: () => import('@/screens/settings/about'),
  },
  Help: {
    path: 'help',
    access: 'anyone',
    load: () => import('@/screens/settings/help'),
  },
  Document: {
    path: 'documents/:id',
    access: 'anyone',
    load: () => import('@/screens/settings/document'),
  },
  Messages: {
    path: 'messages',
    tab: 'Settings',
    load: () => import('@/screens/settings/messages'),
  },
  Documents: {
    path: 'settings/documents',
    tab: 'Settings',
    load: () => import('@/screens/settings/documents'),
  },
  Details: {
    path: 'settings/details',
    tab: 'Settings',
    load: () => import('@/screens/settings/details'),
  },
  ChangeEmail: {
    path: 'settings/details/email',
    tab: 'Settings',
    load: () => import('@/screens/settings/change-email'),
  },
  ChangePhone: {
    path: 'settings/details/phone',
    tab: 'Settings',
    load: () => import('@/screens/settings/change-phone'),
  },
  ChangeAddress: {
    path: 'settings/details/address',
    tab: 'Settings',
    load: () => import('@/screens/settings/change-address'),
  },
  ChangeDocument: {
    path: 'settings/details/document',
    tab: 'Settings',
    load: () => import('@/screens/settings/change-document'),
  },
  Declaration: {
    path: 'settings/details/declaration',
    tab: 'Settings',
    load: () => import('@/screens/settings/declaration'),
  },
  SignIns: {
    path: 'settings/sign-ins',
    tab: 'Settings',
    load: () => import('@/screens/settings/sign-ins'),
  },
  MyData: {
    path: 'settings/data',
    tab: 'Settings',
    load: () => import('@/screens/settings/my-data'),
  },
  CloseAccount: {
    path: 'settings/closure',
    tab: 'Settings',
    load: () => import('@/screens/settings/close-account'),
  },
  Fees: {
    path: 'fees',
    access: 'anyone',
    load: () => import('@/screens/settings/fees'),
  },
}
