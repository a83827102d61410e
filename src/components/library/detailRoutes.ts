/** The screen that shows one item of a section. */
export const detailRoutes = {
  Questions: 'Answer',
  Supplications: 'Supplication',
  Books: 'Book',
  Glossary: 'Term',
} as const;
