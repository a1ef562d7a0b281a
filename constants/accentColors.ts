/** The colors offered for a PDF's headings. Each has a contrast of at least 4.5 on white. */
export const ACCENT_COLORS = [
  { label: 'Blue', color: '#235EE0' },
  { label: 'Green', color: '#146E4B' },
  { label: 'Orange', color: '#B45309' },
  { label: 'Red', color: '#B42F2F' },
  { label: 'Purple', color: '#6D28D9' },
  { label: 'Slate', color: '#475569' },
] as const;
