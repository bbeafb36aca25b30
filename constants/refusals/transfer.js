export const TRANSFER_REFUSALS = {
  file_too_large: ({ megabytes }) => `This file is over the limit of ${megabytes} MB. Split it, or save it as CSV.`,
  file_unpacks_too_large: ({ megabytes }) =>
    `This file unpacks to over the limit of ${megabytes} MB. Copy the rows to a new workbook, or save them as CSV.`,
  file_too_long: ({ most }) =>
    `This sheet has more than ${most.toLocaleString()} rows, the most that one import takes. Split it into smaller files.`,
  file_too_wide: ({ most }) => `This sheet has more than ${most} columns. Copy the ones that you need to a new file.`,
  file_empty: 'This file is empty. Check that it was saved, then choose it again.',
  file_without_rows: 'This file has headings but no rows under them. Fill it in, save it and choose it again.',
  file_locked: 'This file is protected by a password. Save a copy without one, and choose that.',
  file_broken: 'This file is damaged, or is not a spreadsheet. Save it again as xlsx or CSV UTF-8.',
  file_encoding: 'The text in this file cannot be read as it is saved. Save it as xlsx or as CSV UTF-8.',
  file_open_quote: ({ row }) => `A quotation mark in row ${row} is never closed. Close it, or save the file as xlsx.`,
  file_unavailable: 'This file could not be opened. Save it on this device, then choose it again.',
  preview_gone: 'This preview is out of date, so nothing was saved. Look over the new one and confirm again.',
  sheet_full: 'This project has more rows than a spreadsheet can hold. Export it as a zip.',
  not_shared: 'The file could not be handed to another app. Try again.',
};
