import { load, type CheerioAPI } from 'cheerio';
import { describe, expect } from 'vitest';
import { createSamplePayload } from '../dev/samplePayload.js';
import { test } from './support/fixtures.js';
import { createPayload } from './support/payloads.js';
import { createShare, type ApiClient } from './support/testServer.js';

async function openSharePage(owner: ApiClient, payload?: object): Promise<CheerioAPI> {
  const response = await owner.get(`/s/${await createShare(owner, payload)}`).expect(200);
  return load(response.text);
}

function getText(page: CheerioAPI, selector: string): string {
  return page(selector).text().replace(/\s+/g, ' ').trim();
}

describe('the estimate page', () => {
  test('opens without a session', async ({ api, shareId }) => {
    const response = await api.get(`/s/${shareId}`).expect('Content-Type', /^text\/html/);
    expect(getText(load(response.text), 'header')).toBe('Maple Street Estimate · Jan 8, 2027');
  });

  test('shows the totals', async ({ owner }) => {
    expect(getText(await openSharePage(owner), '.totals')).toBe(
      'Estimated cost $745.66 1 room Net 159.50 sq ft + Waste 15.95 sq ft = With buffer 175.45 sq ft ' +
        'Gross 166.75 sq ft Includes $67.78 waste',
    );
  });

  test('shows the dimensions, buffer, rate and cost of a room', async ({ owner }) => {
    expect(getText(await openSharePage(owner), 'article')).toBe(
      'Main kitchen $745.66 14 ft 6 in × 11 ft Kitchen 159.50 + 10% = 175.45 sq ft × $4.25',
    );
  });

  test('draws the plan of a room', async ({ owner }) => {
    const page = await openSharePage(owner);
    expect(page('[aria-label="Plan of Main kitchen"] polygon').attr('points')).toBe(
      '0,0 4419.6,0 4419.6,3352.8 0,3352.8',
    );
  });

  test('lists the side lengths of a drawn room', async ({ owner }) => {
    const roomSummary = {
      outlinePoints: '0,0 -4000,0 0,3000',
      sideLengths: ['A 4 m', 'B 5 m', 'C 3 m'],
    };
    const page = await openSharePage(owner, createPayload({ roomSummary }));
    expect(getText(page, 'details ul')).toBe('A 4 m B 5 m C 3 m');
  });

  test('leads with the basis area when nothing has a price', async ({ owner }) => {
    const page = await openSharePage(owner, createPayload({ summary: { cost: null } }));
    expect(getText(page, '.headline')).toBe('159.50 sq ft');
  });

  test('marks a room with no price in a priced estimate', async ({ owner }) => {
    const page = await openSharePage(
      owner,
      createPayload({ roomSummary: { rate: null, cost: null } }),
    );
    expect(getText(page, '.room-total')).toBe('No price');
  });

  test('omits waste when wasteFraction is 0', async ({ owner }) => {
    const page = await openSharePage(owner, createPayload({ summary: { wasteFraction: 0 } }));
    expect(page('main').html()).not.toMatch(/waste|buffer/i);
  });

  test('shows an empty state for a project with no rooms', async ({ owner }) => {
    const page = await openSharePage(owner, createSamplePayload(0));
    expect(getText(page, '.rooms h2')).toBe('No rooms yet');
  });

  test('lists all 5,000 rooms of a large project', async ({ owner }) => {
    const page = await openSharePage(owner, createSamplePayload(5000));
    expect(page('article').length).toBe(5000);
  });

  test('links to the app', async ({ api, shareId }) => {
    const page = load((await api.get(`/s/${shareId}`)).text);
    expect(page('a:contains("Open in Floorsum")').attr('href')).toBe(`floorsum://s/${shareId}`);
  });

  test('has a link preview with no price', async ({ owner }) => {
    const page = await openSharePage(owner);
    expect(page('[property="og:description"]').attr('content')).toBe(
      'Estimate · 1 room · Jan 8, 2027',
    );
  });
});

describe('escaping', () => {
  test('keeps a room labelled <script> as text', async ({ owner }) => {
    const page = await openSharePage(owner, createPayload({ roomSummary: { label: '<script>' } }));
    expect(getText(page, 'article h2')).toBe('<script>');
    expect(page('script').length).toBe(0);
  });

  test('creates no element from any text field', async ({ owner }) => {
    const fillFields = (names: string) =>
      Object.fromEntries(names.split(' ').map((name) => [name, '"></title><hr>']));
    const payload = createPayload({
      project: fillFields('name'),
      summary: {
        ...fillFields(
          'date roomCount areaUnit basisLabel basisArea wasteArea quantity cost wasteCost',
        ),
        otherBases: [fillFields('label area')],
      },
      roomSummary: {
        ...fillFields('label dimensions basisArea buffer quantity rate cost'),
        spaceTypeName: '<hr>',
        sideLengths: ['<hr> <hr>'],
      },
    });
    const page = await openSharePage(owner, payload);
    expect(page('hr').length).toBe(0);
  });
});

describe('assets', () => {
  test('serves every stylesheet and image of the page from its own origin', async ({
    api,
    owner,
  }) => {
    const page = await openSharePage(owner);
    const paths = page('link, [src]')
      .toArray()
      .map(({ attribs }) => attribs.href ?? attribs.src);
    expect.hasAssertions();
    for (const path of paths) {
      expect(path).toMatch(/^\/assets\//);
      await api.get(String(path)).expect(200);
    }
  });

  test('serves the font file', async ({ api }) => {
    await api
      .get('/assets/quicksand/files/quicksand-latin-wght-normal.woff2')
      .expect('Content-Type', 'font/woff2');
  });
});

describe('notices', () => {
  test('says that a revoked estimate is no longer shared', async ({ api, owner, shareId }) => {
    await owner.delete(`/shares/${shareId}`).expect(204);
    const response = await api.get(`/s/${shareId}`).expect(410);
    expect(getText(load(response.text), 'h1')).toBe('This estimate is no longer shared');
  });

  test.for([
    ['/s/0000000000000000000000', 404],
    ['/s/a%00b', 404],
    ['/s/', 404],
    ['/s/%E0%A4', 400],
  ] as const)('shows the not-found page for %s', async ([path, expectedStatus], { api }) => {
    const response = await api.get(path).expect(expectedStatus);
    expect(getText(load(response.text), 'h1')).toBe('We can’t find this estimate');
  });

  test('offers a retry when the query fails', async ({ server, api, shareId }) => {
    await server.runSql('DROP TABLE shared_snapshots');
    const response = await api.get(`/s/${shareId}`).expect(500);
    expect(getText(load(response.text), 'main a')).toBe('Try again');
  });
});
