export const bank: string[] = [
  `create table transfers (
     id uuid primary key,
     account text not null,
     kind text not null,
     date date not null,
     amount bigint not null check (amount > 0),
     currency text not null,
     variable_symbol text,
     bank_id text not null,
     format text not null,
     day_opening numeric,
     day_closing numeric,
     other_iban text,
     other_name text not null,
     message text not null,
     imported_at timestamptz not null,
     status text not null,
     reason text,
     goal_id uuid,
     payment_id uuid,
     original_id uuid,
     note text
   )`,
  `create index transfers_by_day on transfers (date)`,
  `create index transfers_by_amount on transfers (amount, date)`,
  `create index transfers_decided on transfers (status, id) where status <> 'credited'`,
  `create unique index one_reversal_each on transfers (original_id) where original_id is not null`,
  `create table payment_files (
     id uuid primary key,
     number int not null unique,
     format text not null,
     content text not null,
     created_at timestamptz not null
   )`,
  // Its key is what keeps a payment out of a second file.
  `create table filed_payments (
     id uuid primary key,
     file_id uuid not null references payment_files,
     amount bigint not null,
     currency text not null
   )`,
  `create index payments_of_file on filed_payments (file_id)`,
]
