import { MANAGER_TOPIC, questions } from '@rollbook/contract/questions';
import { mayTeach, openToRead } from '#features/courses';
import { takesPart } from '#features/members';
import { read, topic, write } from '#platform';
import { getAnswer, listAnswers } from './answers';
import { manageQuestion, removeAnswer, removeQuestion } from './commands/manage';
import { answer, ask, editAnswer, editQuestion, follow } from './commands/write';
import { exportQuestions, getQuestion, listQuestions, listQueue } from './queries';

export const routes = [
  read(questions.list, takesPart, listQuestions),
  write(questions.ask, takesPart, ask),
  read(questions.get, takesPart, getQuestion),
  write(questions.edit, takesPart, editQuestion),
  write(questions.remove, takesPart, removeQuestion),
  write(questions.follow, takesPart, follow),
  read(questions.answers, takesPart, listAnswers),
  write(questions.answer, takesPart, answer),
  read(questions.getAnswer, takesPart, getAnswer),
  write(questions.editAnswer, takesPart, editAnswer),
  write(questions.removeAnswer, takesPart, removeAnswer),

  read(questions.queue, mayTeach, listQueue),
  read(questions.export, mayTeach, exportQuestions),
  write(questions.manage, mayTeach, manageQuestion),
];

export const topics = [topic('questions', takesPart, openToRead), topic(MANAGER_TOPIC, mayTeach)];
