/**
 * A subquery of exactly one row, (postcode, zone_type, branch_id), for the SQL expression
 * `postcode`. All three are null when it is. Use it as `CROSS JOIN LATERAL ${zoneSql('$1')} zone`.
 */
export const zoneSql = (postcode: string): string => `(
  SELECT asked.postcode,
    CASE WHEN express.id IS NOT NULL THEN 'express'
      WHEN asked.postcode IS NOT NULL THEN 'national' END AS zone_type,
    CASE WHEN asked.postcode IS NOT NULL THEN
      coalesce(express.id, (SELECT id FROM branches WHERE is_fulfilment_centre AND active))
    END AS branch_id
  FROM (SELECT (${postcode})::text AS postcode) asked
  LEFT JOIN branches express ON express.active AND express.id = (
    SELECT zones.branch_id FROM zones
    WHERE zones.postcode = ANY (ARRAY[asked.postcode, left(asked.postcode, 4),
      left(asked.postcode, 3), left(asked.postcode, 2), left(asked.postcode, 1)])
    ORDER BY length(zones.postcode) DESC LIMIT 1)
  LIMIT 1)`;

/** The API's `Zone`, as JSON, for the `zoneSql` row named `zone`; null without a postcode. */
export const zoneJsonSql = (zone: string): string => `
  CASE WHEN ${zone}.postcode IS NOT NULL THEN json_build_object(
    'postcode', ${zone}.postcode, 'zoneType', ${zone}.zone_type, 'branchId', ${zone}.branch_id,
    'schedule', (
      SELECT json_build_object('hours', hours, 'timeZone', time_zone) FROM branches
      WHERE branches.id = ${zone}.branch_id AND ${zone}.zone_type = 'express')
  ) END`;
