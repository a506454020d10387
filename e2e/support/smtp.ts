import axios from 'axios';

import { getServiceUrl } from './serviceUrls';

type SmtpMessage = { subject: string; text: string };

/** Lists what the server has sent by SMTP to `recipient`. Tests share the sink, so each needs its own address. */
export async function listSmtpMessages(recipient: string): Promise<SmtpMessage[]> {
  const { data } = await axios.get<SmtpMessage[]>(`${getServiceUrl('fixtures')}/smtp-messages`, {
    params: { recipient },
  });
  return data;
}
