import { formatNumber } from '@/lib/format/numbers';
import type { ErrorMessages } from '@/services/api/describeError';

export const FILE_TOO_LARGE_MESSAGE =
  'This file is too large. Split it into CSV files of up to 100 MB and import each one.';

export const importErrorMessages: ErrorMessages = {
  too_large: FILE_TOO_LARGE_MESSAGE,
  unsupported_format:
    'This kind of file cannot be imported. Save it as CSV, GeoJSON or an Excel workbook (.xlsx) without a password.',
  unsupported_encoding: ({ line = 1 }) =>
    `Row ${formatNumber(line)} has a character that cannot be read. Save the file as CSV UTF-8 and choose it again.`,
  malformed_file: ({ line = 1 }) =>
    `The file cannot be read from row ${formatNumber(line)}. Look there for a stray quotation mark or a missing end, or save the file again.`,
  header_not_found: 'The file has no column names. Add a row of names above the first asset.',
  no_rows: 'There are no rows to import in this file or sheet.',
  too_many_rows: ({ limit = 0 }) =>
    `You can import up to ${formatNumber(limit)} rows at a time. Split the file and import each part.`,
  too_many_columns: ({ limit = 0 }) =>
    `A file can have up to ${formatNumber(limit)} columns. Delete the ones you do not need.`,
  position_not_mapped:
    'New assets need a position. Choose the latitude and longitude columns, the easting and northing columns, or one position column.',
  reference_not_mapped: 'Choose the reference column, or enter a prefix to have references generated.',
  unknown_projection:
    'These positions are not latitude and longitude, or British National Grid within 200 km of your map centre. Export the file again with latitude and longitude (WGS 84).',
  import_in_progress: 'Another import is still running. Try again when it has finished.',
  reference_taken:
    'Someone added one of these references during the import, so nothing was imported. Try again.',
  not_found: 'This asset type no longer exists. Go back and choose another.',
  needs_real_server: 'This server cannot import files.',
};
