/** The English text of each fault. `{value}` is the cell as read, and `{other}` what it clashes with. */
export const IMPORT_FAULTS = {
  not_utf8: 'The text is not UTF-8. Save the file as "CSV UTF-8" or as .xlsx',
  unreadable_workbook: 'The workbook cannot be read. Save it again as .xlsx, with no password',
  unclosed_quote: 'A quotation mark is opened and never closed',
  too_many_rows: 'The file is too large. Split it into files of up to {other} rows',
  no_header: 'No header row was found. Start from the template, whose columns are: {other}',
  several_sheets: 'Several sheets could be loaded ({other}). Keep only one',
  not_geonames: "This is not a line of GeoNames' postal codes for Mexico (MX.txt)",
  missing_column: 'This column is missing',
  repeated_column: 'This column appears twice',

  extra_cells: 'The row has more cells than the header. Put quotes around values with a separator',
  required: 'A value is required',
  garbled_text: '"{value}" has damaged characters. Export it again from its source as UTF-8',
  formula_error: 'The cell shows the formula error {value}. Correct the formula, or type the value',
  scientific_notation:
    'A spreadsheet shortened this code to {value} and lost digits. Format the column as text and enter it again',
  bad_price: '"{value}" is not a price. Write pesos with at most two decimals, such as 1234.50',
  bad_quantity: '"{value}" is not a whole number of units',
  bad_date: '"{value}" is not a date. Write dd/mm/yyyy',
  bad_yes_no: '"{value}" is neither yes nor no',
  bad_barcode: '"{value}" is not a barcode of 8 to 14 digits',
  bad_postcode: '"{value}" is neither a postcode such as 06700 nor a prefix such as 06*',
  bad_choice: '"{value}" is not one of: {other}',
  out_of_range: 'The value is too long, too large or too small',

  repeated_row: 'This repeats row {other}',
  sku_lost_zeros: 'The catalogue has SKU {other}. Format the column as text to keep its zeros',
  barcode_taken: 'Barcode {value} belongs to SKU {other}',
  unknown_product: 'No product has the code {value}',
  unknown_branch: 'No branch is called "{value}"',
  ambiguous_branch: 'Several branches are called "{value}". Rename one, or write its id',
  offer_not_lower: 'The offer price must be below the list price, {other}',
  offer_dates_reversed: 'The offer ends before it starts',
} as const;

export type ImportFaultCode = keyof typeof IMPORT_FAULTS;

/** An entry of a refused import's `details`. `row` and `column` are null for the file as a whole. */
export type ImportFault = {
  row: number | null;
  column: string | null;
  code: ImportFaultCode;
  message: string;
  value?: string;
  other?: string;
};
