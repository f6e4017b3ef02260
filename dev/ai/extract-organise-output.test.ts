import { extractOrganiseOutput } from './extract-organise-output';

function organiseDocument(document: string, context = {}) {
  return extractOrganiseOutput({ existingCategories: [], frequentTags: [], document, ...context });
}

const CARTON_QUOTE =
  'Carton quote\n\nThanks for calling. Cartons cost $1.12 each. The supplier delivers cartons weekly.';

describe('extractOrganiseOutput', () => {
  it('summarises with the sentences closest to the topic, in their order', () => {
    expect(organiseDocument(CARTON_QUOTE).summary).toBe(
      'Cartons cost $1.12 each. The supplier delivers cartons weekly.',
    );
  });

  it('chooses a category from the vocabulary of the document', () => {
    expect(organiseDocument(CARTON_QUOTE).category).toBe('Purchasing');
  });

  it('prefers an existing category that the document names', () => {
    const output = organiseDocument(CARTON_QUOTE, { existingCategories: ['Cartons'] });

    expect(output.category).toBe('Cartons');
  });

  it('reuses the spelling of a frequent tag', () => {
    expect(organiseDocument(CARTON_QUOTE, { frequentTags: ['cartons'] }).tags[0]).toBe('cartons');
  });

  it('makes no tag of a filler word', () => {
    const { tags } = organiseDocument('Memo\n\nUm, yeah, uh, um, yeah, uh, order toner.');

    expect(tags).toEqual(['memo', 'order', 'toner']);
  });

  it('fills every field for a document with no content word', () => {
    expect(organiseDocument('To do')).toEqual({
      summary: 'To do.',
      category: 'Notes',
      tags: ['notes'],
    });
  });
});
