export const PROJECT_LIMIT = 12;

export const LIMIT_NOTICE = {
    title: `Limit of ${PROJECT_LIMIT} projects reached`,
    detail: 'Delete a project to add another.',
};

/** From the store's snapshot. A project that could not be opened still takes its place. */
export const projectCount = ({ projects, unreadableIds }) => projects.length + unreadableIds.length;

export const isFull = (snapshot) => projectCount(snapshot) >= PROJECT_LIMIT;
