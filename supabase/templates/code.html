<h2>Sign in to Gateboard</h2>
<p>Your login code is: {{ .Token }}</p>
<p>If you did not ask for it, you can ignore this message.</p>
