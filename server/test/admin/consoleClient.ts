import { parse } from 'node-html-parser';
import request from 'supertest';

import { createAdministratorService } from '../../src/modules/administrators/administratorService.js';
import { createOffice } from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

export const ADMINISTRATOR_EMAIL = 'administrator@example.com';

export function readCode(mail) {
  return /\d{6}/.exec(mail.text)[0];
}

/** Returns a cell's text, with each line of detail on a line of its own. */
function readLines(cell) {
  return parse(cell.innerHTML.replaceAll('<small>', '\n<small>')).text.trim();
}

/** Returns what a browser would send for `form` without any input from the user. */
function readFormValues(form) {
  const values = {};
  for (const control of form.querySelectorAll('input, select, textarea')) {
    const { name, type, value = '' } = control.attributes;
    if (control.tagName === 'SELECT') {
      values[name] = control.querySelector('[selected]')?.getAttribute('value') ?? '';
    } else if (control.tagName === 'TEXTAREA') {
      values[name] = control.text;
    } else if (type === 'checkbox') {
      if (control.hasAttribute('checked')) values[name] = [...(values[name] ?? []), value];
    } else if (type !== 'file' && (type !== 'radio' || control.hasAttribute('checked'))) {
      values[name] = value;
    }
  }
  return values;
}

/** A client that keeps cookies, follows redirects and submits forms as a browser does. */
export function createBrowser(url, headers = {}) {
  const agent = request.agent(url).set(headers);

  async function loadPage(response) {
    if (response.status === 303) return openPage(response.headers.location);

    const document = parse(response.text);
    const main = document.querySelector('main');
    const getForm = () => main.querySelector('form[method=post]');
    return {
      status: response.status,
      headers: response.headers,
      path: response.req.path.split('?')[0],
      html: response.text,
      document,
      title: main?.querySelector('h1').text,
      text: main?.structuredText,
      getValues: () => readFormValues(getForm()),
      /** Returns the error that assistive technology announces for the field. */
      getFieldError(name) {
        const messagesId = main.querySelector(`[name=${name}]`).getAttribute('aria-describedby');
        return document.getElementById(messagesId).querySelector('.field-error')?.text;
      },
      listRows: () =>
        main.querySelectorAll('tbody tr').map(row => row.querySelectorAll('td').map(readLines)),
      followLink: label =>
        openPage(main.querySelectorAll('a').find(link => link.text === label).attributes.href),
      /** Submits the page's first form, with `changes` typed in. A Buffer is sent as a file. */
      submit: (changes = {}) => submitForm(getForm(), changes),
      pressButton: label =>
        submitForm(
          document
            .querySelectorAll('form button')
            .find(button => button.text === label)
            .closest('form')
        ),
    };
  }

  async function submitForm(form, changes = {}) {
    const values = { ...readFormValues(form), ...changes };
    const submission = agent.post(form.getAttribute('action'));
    if (!form.hasAttribute('enctype')) return loadPage(await submission.type('form').send(values));

    for (const [name, value] of Object.entries(values)) {
      if (Buffer.isBuffer(value)) submission.attach(name, value, 'upload.csv');
      else submission.field(name, value);
    }
    return loadPage(await submission);
  }

  const openPage = async path => loadPage(await agent.get(path));

  return {
    agent,
    openPage,
    submit: async (path, changes) => (await openPage(path)).submit(changes),
    /** Posts with a valid CSRF token, whether or not a page offers such a form. */
    async post(path, values = {}) {
      const { document } = await openPage('/admin/accounts');
      const csrfToken = document.querySelector('[name=csrfToken]').getAttribute('value');
      return loadPage(
        await agent
          .post(path)
          .type('form')
          .send({ csrfToken, ...values })
      );
    },
  };
}

/** Returns a browser in which a new administrator has signed in. */
export async function signInAdministrator(server) {
  createAdministratorService(server.db).createAdministrator(ADMINISTRATOR_EMAIL);
  const browser = createBrowser(server.url);
  const codePage = await browser.submit('/admin/sign-in', { email: ADMINISTRATOR_EMAIL });
  await codePage.submit({ code: readCode(server.sentMail.at(-1)) });
  return browser;
}

/** Starts a server with one office and a signed-in browser. `sitePath` has no trailing slash. */
export async function startConsole(serverOptions) {
  const server = await startTestServer(serverOptions);
  const office = createOffice(server);
  const browser = await signInAdministrator(server);
  return { ...office, server, browser, sitePath: `/admin/sites/${office.site.id}` };
}

/** Returns the id and secret on a hub's page. `secret` is undefined once it is no longer shown. */
export function readHubCredentials(page) {
  const secretCard = page.document
    .querySelectorAll('.card')
    .find(card => card.text.includes('Copy the secret now'));
  return { id: page.path.split('/').at(-1), secret: secretCard?.querySelector('code').text };
}
