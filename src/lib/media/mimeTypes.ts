export const BINARY_MIME = 'application/octet-stream';
export const SPREADSHEET_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
