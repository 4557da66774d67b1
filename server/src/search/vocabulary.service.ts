import {Injectable} from '@nestjs/common';
import {
  isNumberWord,
  type KnownWord,
  meaningsOf,
  queryWords,
  resolveWord,
  type SearchTerm,
  slipKeys,
  soundKey,
} from '@patli/domain';
import {createBatchLoader} from '../database/batchLoader.ts';
import {Database, statement} from '../database/database.service.ts';
import {COMPLETION_FETCH_LIMIT, MAX_COMPLETIONS} from './textMatch.ts';

// One row for each typed word, in order. "{" sorts just after "z". Similar words are fetched only
// for a word that starts no known one.
const CANDIDATE_WORDS = statement<{candidates: KnownWord[]}>(`
  SELECT to_json(ARRAY(
    WITH completions AS (
      SELECT word, uses FROM search_words WHERE word >= typed.prefix AND word < typed.prefix || '{'
      ORDER BY word LIMIT ${COMPLETION_FETCH_LIMIT})
    SELECT candidate FROM (
      SELECT word, uses FROM search_words WHERE word = ANY (typed.meanings)
      UNION SELECT * FROM completions
      UNION SELECT * FROM (
        (SELECT word, uses FROM search_words WHERE sound >= typed.sound AND sound < typed.sound || '{'
          ORDER BY sound LIMIT ${MAX_COMPLETIONS})
        UNION ALL SELECT word, uses FROM search_words WHERE slip_keys && typed.slips
      ) similar_words WHERE NOT EXISTS (SELECT FROM completions)
    ) candidate
  )) AS candidates
  FROM json_to_recordset($1) AS typed (meanings text[], prefix text, sound text, slips text[])`);

/** A number is only matched whole. */
const toLookupKeys = (word: string): object =>
  isNumberWord(word)
    ? {meanings: meaningsOf(word)}
    : {meanings: meaningsOf(word), prefix: word, sound: soundKey(word), slips: slipKeys(word)};

@Injectable()
export class VocabularyService {
  private readonly candidateLoader = createBatchLoader((words: readonly string[]) =>
    this.database.query(CANDIDATE_WORDS, [JSON.stringify(words.map(toLookupKeys))]),
  );

  constructor(private readonly database: Database) {}

  /** What each word of `query` stands for, or null when no product can have them all. */
  async resolveQuery(query: string): Promise<SearchTerm[] | null> {
    const terms = await Promise.all(
      queryWords(query).map(async word => {
        const {candidates} = await this.candidateLoader.load(word);
        return resolveWord(word, candidates);
      }),
    );
    return terms.length > 0 && terms.every(term => term !== null) ? terms : null;
  }
}
