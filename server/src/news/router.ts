import { articleEndpoint, newsEndpoint } from '@fairlead/domain/news/newsEndpoints';
import { Router } from 'express';
import type { RouterFactory } from '../context';
import { addEndpoint } from '../http/endpoints';
import { HttpProblem } from '../http/problem';
import { findArticle, listArticles } from './queries';

export const createNewsRouter: RouterFactory = ({ db }) => {
  const router = Router();
  addEndpoint(router, newsEndpoint, ({ since }) => listArticles(db, since));
  addEndpoint(router, articleEndpoint, async ({ id }) => {
    const article = await findArticle(db, id);
    if (!article) throw new HttpProblem(404, `There is no published article with id ${id}.`);
    return article;
  });
  return router;
};
