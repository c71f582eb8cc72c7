import { Icon, type IconName } from './Icon.js';

export interface ButtonProps {
  label: string;
  icon?: IconName;
  variant?: 'primary' | 'secondary' | 'danger';
}

export function LinkButton({ href, label, icon, variant }: ButtonProps & { href: string }) {
  return (
    <a class={`button ${variant ?? 'secondary'}`} href={href}>
      {icon && <Icon name={icon} />}
      {label}
    </a>
  );
}

export function SubmitButton({ label, icon, variant }: ButtonProps) {
  return (
    <button class={`button ${variant ?? 'secondary'}`}>
      {icon && <Icon name={icon} />}
      {label}
    </button>
  );
}
