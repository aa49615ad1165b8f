import express from 'express';
import {createHandler} from './endpoint.js';

const getFirstSegment = path => path.split('/')[1]?.toLowerCase();

/** Uses a router for each first path segment, because Express tries a router's routes one by one. */
export function createRouter(parts, routes) {
  const routersBySegment = new Map();
  for (const route of routes) {
    const segment = getFirstSegment(route.path);
    const router = routersBySegment.get(segment) ?? express.Router();
    router[route.method](route.path, createHandler(parts, route));
    routersBySegment.set(segment, router);
  }

  return (request, response, next) => {
    const router = routersBySegment.get(getFirstSegment(request.path));
    return router ? router(request, response, next) : next();
  };
}
