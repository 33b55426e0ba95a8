export const bankFiles: string[] = [
  `create table imported_files (
     sha256 text not null,
     kind text not null,
     content bytea not null,
     imported_at timestamptz not null,
     primary key (sha256, kind)
   )`,
]
