import {parseFieldTree, pickResultFields} from './fieldTree.js';

/**
 * Defines the fields of a kind of response, from the paths that `everyone`, `finance` roles and
 * `admin`s receive. A manager's responses are filtered only where admins have fields of their own.
 */
export const defineFields = ({everyone = '', finance = '', admin = ''}) => ({
  all: parseFieldTree(`${everyone} ${finance} ${admin}`),
  treesByRole: {
    member: parseFieldTree(everyone),
    ...(admin && {manager: parseFieldTree(`${everyone} ${finance}`)}),
  },
});

/** Returns the part of a route's JSON `result` that `member` may receive. Anyone else counts as a member. */
export function pickVisibleFields(route, member, result) {
  const tree = route.fields?.treesByRole[member?.role ?? 'member'];
  return tree && !route.send ? pickResultFields(result, tree) : result;
}
