import { templates } from '../templates.js';

const NOTICES = {
  revoked: {
    icon: 'brokenLink',
    title: 'This estimate is no longer shared',
    description: 'Ask the person who sent it for a new link.',
    canRetry: false,
  },
  notFound: {
    icon: 'search',
    title: 'We can’t find this estimate',
    description: 'Check that you have the whole link, or ask the person who sent it for a new one.',
    canRetry: false,
  },
  unavailable: {
    icon: 'alert',
    title: 'This estimate didn’t load',
    description: 'Something went wrong on our side. Please try again in a moment.',
    canRetry: true,
  },
};

export function renderNoticePage(kind: keyof typeof NOTICES, publicUrl: string): string {
  return templates.render('pages/notice', { ...NOTICES[kind], publicUrl });
}
