export const signIn: string[] = [
  `alter table sign_ins add changed_password_at timestamptz`,
  `alter table users add locale_chosen boolean not null default true`,
  `alter table outbox add failure text, alter due_at drop not null`,
  `create index outbox_failed on outbox (id) where failure is not null`,
]
