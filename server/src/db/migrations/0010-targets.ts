/** A target was stored as `model/brake steps/landing steps`, and none as ''. */
const recipe = (key: string): string => `case when ${key} <> '' then
  json_build_object(
    'modelId', split_part(${key}, '/', 1),
    'brakeSteps', split_part(${key}, '/', 2)::int,
    'landingSteps', split_part(${key}, '/', 3)::int) end`

export const targets: string[] = [
  // A change of type rewrites the table once and leaves no dead rows, unlike an update.
  `alter table books add aligned_brake smallint, add aligned_landing smallint`,
  `alter table books
     alter aligned_to drop not null,
     alter aligned_brake type smallint using coalesce(nullif(split_part(aligned_to, '/', 2), ''), '0')::smallint,
     alter aligned_landing type smallint using coalesce(nullif(split_part(aligned_to, '/', 3), ''), '0')::smallint,
     alter aligned_to type uuid using nullif(split_part(aligned_to, '/', 1), '')::uuid`,
  `alter table books alter aligned_brake set not null, alter aligned_landing set not null`,
  `alter table books rename aligned_to to aligned_model`,
  // A goal with fewer steps than that day's market had its brake switched off.
  `update movements set reason = json_build_object(
     'type', 'rebalance',
     'cause', reason->'cause',
     'from', ${recipe("reason->>'from'")},
     'to', ${recipe("reason->>'to'")},
     'brakeOn', not exists (
       select from run_days
       where date = created_on and split_part(reason->>'to', '/', 2) = '0'
         and (market->'brake'->>'steps')::int > 0),
     'threshold', reason->'threshold',
     'lines', (
       select json_agg(json_build_object(
         'isin', nullif(line->>0, 'CASH'), 'value', line->1, 'weight', line->2) order by place)
       from json_array_elements(reason->'lines') with ordinality as old(line, place)))
   where type = 'rebalance'`,
]
