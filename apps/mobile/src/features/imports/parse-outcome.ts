import {
  ImportError,
  type ImportFailure,
  type ImportProblem,
  type ImportQuestion,
} from "@squadsheet/domain";

/** At most one field is set. */
export interface ParseOutcome<Result> {
  result?: Result;
  question?: ImportQuestion;
  failure?: ImportFailure;
}

export function isQuestion(problem: ImportProblem): problem is ImportQuestion {
  return ["ambiguousTeam", "ambiguousDateOrder", "missingYear"].includes(problem.code);
}

export function runParser<Result>(
  text: string | undefined,
  parse: (text: string) => Result,
): ParseOutcome<Result> {
  if (text === undefined) return {};
  try {
    return { result: parse(text) };
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    return isQuestion(error.problem) ? { question: error.problem } : { failure: error.problem };
  }
}
