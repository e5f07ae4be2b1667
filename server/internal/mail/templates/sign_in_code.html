<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light" />
    <title>Your Thumbstamp code</title>
  </head>
  <body style="margin: 0; background: #f1eadb; color: #26221d">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #f1eadb">
      <tr>
        <td align="center" style="padding: 40px 20px">
          <table
            role="presentation"
            width="100%"
            cellpadding="0"
            cellspacing="0"
            style="max-width: 440px; font: 16px/24px 'Noto Sans', Helvetica, Arial, sans-serif"
          >
            <tr>
              <td style="padding-bottom: 20px; font-size: 22px; font-weight: 700; color: #b53d1a">Thumbstamp</td>
            </tr>
            <tr>
              <td style="padding: 28px 24px; background: #fffcf5; border: 1px solid #d3c8af; border-radius: 16px">
                <h1 style="margin: 0 0 20px; font-size: 22px; line-height: 28px">Your sign-in code</h1>
                <p
                  style="margin: 0 0 20px; padding: 20px 0; background: #fbeba0; border-radius: 14px; font-size: 36px; line-height: 40px; font-weight: 700; letter-spacing: 8px; text-align: center"
                >{{.Code}}</p>
                <p style="margin: 0">Enter it in the app. It works once and expires in 10 minutes.</p>
              </td>
            </tr>
            <tr>
              <td style="padding-top: 20px; font-size: 14px; line-height: 20px; color: #655d4f">
                Didn't ask for a code? You can ignore this email. Nobody can sign in without it.
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
