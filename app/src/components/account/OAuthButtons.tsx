export function OAuthButtons(_props: { inviteCode?: string }) {
  return null;
}
