const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;
const ROLE_NAMES = { provider: 'a provider', assistant: 'an assistant', admin: 'an admin' };
const UNAVAILABLE_MESSAGE = 'The server can’t be reached. Check your connection and try again.';

const INVITATION_FLOW = {
  previewPath: '../auth/invitation/preview',
  submitPath: '../auth/invitation/accept',
  invalidMessage:
    'It was already used, cancelled or replaced by a newer one. If you have joined, sign in to the Pinard app. Otherwise ask the practice’s admin to invite you again.',
  expiredMessage: 'Invitations last 7 days. Ask the practice’s admin to invite you again.',
  describeForm: ({ practiceName, roles, needsPassword }) => ({
    title: `Join ${practiceName}`,
    message: `You’re invited as ${roles.map(role => ROLE_NAMES[role]).join(' and ')}. ${
      needsPassword
        ? 'Choose a password for your account.'
        : 'You already have an account, and your password stays the same.'
    }`,
    action: 'Join practice',
    needsPassword,
  }),
  describeResult: ({ practiceName }) => ({
    title: `You’ve joined ${practiceName}`,
    message: 'Open the Pinard app and sign in with these details and your password.',
  }),
};

const RESET_FLOW = {
  previewPath: '../auth/reset-password/preview',
  submitPath: '../auth/reset-password',
  invalidMessage:
    'It was already used or replaced by a newer one. Choose “Forgot password” where you sign in to get another.',
  expiredMessage:
    'Reset links last an hour. Choose “Forgot password” where you sign in to get another.',
  describeForm: () => ({
    title: 'Choose a new password',
    message: 'Your devices will ask you to sign in again. Nothing saved on them is lost.',
    action: 'Save password',
    needsPassword: true,
  }),
  describeResult: () => ({
    title: 'Your password is changed',
    message: 'Go back to the app or the client portal and sign in with it.',
  }),
};

const flow = location.pathname.endsWith('/invitation') ? INVITATION_FLOW : RESET_FLOW;
const token = new URLSearchParams(location.hash.slice(1)).get('token') ?? '';
const getElement = id => document.getElementById(id);

/** Resolves to `{ data }`, or to `{ errorCode }` when the request fails. */
async function postToken(path, body = {}) {
  try {
    const response = await fetch(path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ token, ...body }),
    });
    const data = response.status === 204 ? null : await response.json();
    if (response.ok) {
      return { data };
    }
    const isTokenMalformed = response.status === 422 && data.error.field === 'token';
    return { errorCode: isTokenMalformed ? 'link_invalid' : data.error.code };
  } catch {
    return { errorCode: 'unreachable' };
  }
}

function showState({ title, message }, visibleSectionId) {
  getElement('title').textContent = title;
  getElement('message').textContent = message;
  for (const id of ['form', 'sign-in-details', 'retry']) {
    getElement(id).hidden = id !== visibleSectionId;
  }
  getElement('title').focus();
}

/** Returns whether `errorCode` concerns the link itself, in which case it is shown. */
function showLinkError(errorCode) {
  const state = {
    link_invalid: { title: 'This link no longer works', message: flow.invalidMessage },
    link_expired: { title: 'This link has expired', message: flow.expiredMessage },
  }[errorCode];
  if (state) {
    showState(state);
  }
  return Boolean(state);
}

function showProblem(message) {
  getElement('problem').textContent = message ?? '';
  getElement('problem').hidden = !message;
}

function findPasswordProblem() {
  const password = getElement('password').value;
  const characterCount = Array.from(password).length;
  if (characterCount < MIN_PASSWORD_LENGTH) {
    return `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
  }
  if (characterCount > MAX_PASSWORD_LENGTH) {
    return `Use at most ${MAX_PASSWORD_LENGTH} characters.`;
  }
  return password === getElement('repetition').value ? null : 'The two passwords don’t match.';
}

async function submitForm(preview, needsPassword) {
  const problem = needsPassword ? findPasswordProblem() : null;
  showProblem(problem);
  if (problem) {
    return;
  }
  getElement('submit').disabled = true;
  const body = needsPassword ? { password: getElement('password').value } : {};
  const { errorCode } = await postToken(flow.submitPath, body);
  getElement('submit').disabled = false;
  if (!errorCode) {
    getElement('server-url').textContent = preview.serverUrl;
    getElement('sign-in-email').textContent = preview.email;
    showState(flow.describeResult(preview), preview.serverUrl && 'sign-in-details');
  } else if (!showLinkError(errorCode)) {
    showProblem(UNAVAILABLE_MESSAGE);
  }
}

async function loadLink() {
  const { data: preview, errorCode } = await postToken(flow.previewPath);
  if (errorCode) {
    if (!showLinkError(errorCode)) {
      showState({ title: 'This couldn’t be loaded', message: UNAVAILABLE_MESSAGE }, 'retry');
    }
    return;
  }
  const form = flow.describeForm(preview);
  getElement('email').value = preview.email;
  getElement('password-fields').hidden = !form.needsPassword;
  getElement('submit').textContent = form.action;
  getElement('form').onsubmit = event => {
    event.preventDefault();
    submitForm(preview, form.needsPassword);
  };
  showState(form, 'form');
}

getElement('retry').onclick = loadLink;
// Opening a second link in the same tab changes only the fragment.
window.onhashchange = () => location.reload();
loadLink();
